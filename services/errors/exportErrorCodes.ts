export type ExportErrorCode = 'DOCUMENT_FAILED';
