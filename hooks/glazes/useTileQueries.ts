import { getNextTileCode } from '../../services/glazes/saveTile';
import {
  findBestTile,
  getTile,
  listTiles,
  type Tile,
  type TileCursor,
  type TileFilter,
  type TileSummary,
} from '../../services/glazes/tileQueries';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useTilesQuery(filter: TileFilter): PagedQueryState<TileSummary> {
  return usePagedServiceQuery<TileSummary, TileCursor>(['tiles', filter], ({ database }, cursor) =>
    listTiles(database, filter, cursor),
  );
}

export function useTileQuery(tileId: string): QueryState<Tile> {
  return useServiceQuery(['tile', tileId], ({ database }) => getTile(database, tileId));
}

export function useNextTileCodeQuery(): QueryState<string> {
  return useServiceQuery(['nextTileCode'], ({ database }) => getNextTileCode(database));
}

export function useBestTileQuery(versionId: string): QueryState<TileSummary | null> {
  return useServiceQuery(['bestTile', versionId], ({ database }) =>
    findBestTile(database, versionId),
  );
}
