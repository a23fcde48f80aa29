export type GlazeErrorCode = 'VERSION_IN_USE';
