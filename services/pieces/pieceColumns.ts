import sql from 'sql-template-tag';

/** An expression over `pieces`: the file name of the cover photo, or null. */
export const COVER_FILE_NAME = sql`(SELECT fileName FROM photos WHERE id = pieces.coverPhotoId)`;
