import sql from 'sql-template-tag';
import { selectValues } from '../../database/statements';
import type { GlazeLayer } from '../glazes/pieceGlazes';
import type { ServiceContext } from '../serviceContext';

export interface SharedValues {
  /** The tags that every piece has. */
  tagIds: string[];
  /** Empty unless every piece has exactly these layers. */
  layers: GlazeLayer[];
}

/** What the pieces have in common, from which an edit of all of them starts. */
export async function getSharedValues(
  { database }: ServiceContext,
  pieceIds: readonly string[],
): Promise<SharedValues> {
  const ids = selectValues(pieceIds);
  const pieceCount = sql`(SELECT count(*) FROM pieces WHERE id IN ${ids})`;
  const tags = await database.queryAll<{ tagId: string }>(sql`
    SELECT tagId FROM pieceTags WHERE pieceId IN ${ids}
    GROUP BY tagId HAVING count(*) = ${pieceCount}`);
  const layers = await database.queryAll<GlazeLayer & { isShared: 0 | 1 }>(sql`
    SELECT recipeVersionId, applicationNotes, count(*) = ${pieceCount} AS isShared
    FROM pieceGlazes WHERE pieceId IN ${ids}
    GROUP BY layer, recipeVersionId, applicationNotes ORDER BY layer`);
  return {
    tagIds: tags.map(tag => tag.tagId),
    layers: layers.every(layer => layer.isShared)
      ? layers.map(({ isShared, ...layer }) => layer)
      : [],
  };
}
