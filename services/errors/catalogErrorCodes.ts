export type CatalogErrorCode = 'STAGE_IN_USE';
