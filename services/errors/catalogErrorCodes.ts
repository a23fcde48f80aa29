export type CatalogErrorCode =
  | 'CURRENCY_CHANGE_ROUNDS'
  | 'NAME_TAKEN'
  | 'STAGE_HAS_FIRING_ROLE'
  | 'STAGE_IN_USE'
  | 'STAGE_LAST_OF_KIND';
