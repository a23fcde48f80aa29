import sql from 'sql-template-tag';

/** An expression over `pieces`: the file name of the cover photo, or null. */
export const COVER_FILE_NAME = sql`(SELECT fileName FROM photos WHERE id = pieces.coverPhotoId)`;

/** A condition on `pieces`: the piece has no sale. */
export const IS_UNSOLD = sql`NOT EXISTS (SELECT 1 FROM sales WHERE pieceId = pieces.id)`;
