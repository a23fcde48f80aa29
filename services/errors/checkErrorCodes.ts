export type CheckErrorCode = 'CHECK_TITLE_REQUIRED';
