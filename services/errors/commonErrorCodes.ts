import type { InputErrorCode } from '../../domain/inputSchemas';

export type CommonErrorCode =
  InputErrorCode | 'RECORD_NOT_FOUND' | 'DATABASE_FROM_NEWER_VERSION' | 'PIECE_HAS_SALE';
