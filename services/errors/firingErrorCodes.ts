export type FiringErrorCode = 'FIRING_ALREADY_UNLOADED';
