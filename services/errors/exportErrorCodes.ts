export type ExportErrorCode = 'DOCUMENT_HAS_NO_STOCK';
