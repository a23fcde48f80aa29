export type CheckErrorCode = 'CHECK_TITLE_REQUIRED' | 'CHECK_PIECE_DELETED';
