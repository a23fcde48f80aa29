export type PieceErrorCode = 'BATCH_SIZE_OUT_OF_RANGE';
