import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServiceContext } from '../contexts/StudioContext';
import { useEnclosingTab } from '../contexts/TabContext';
import type { Page } from '../services/page';
import type { ServiceContext } from '../services/serviceContext';
import type { QueryKey } from './queryKeys';

// A tab stays mounted once visited. While it is hidden its queries wait, and those that a write has
// invalidated load when it is selected again. Its name in each key keeps other screens from reading
// such an outdated result.

/** The part of a query result that `QueryView` draws. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  /** See `Page`. */
  totalCount?: number;
  /** For a list's `onEndReached`. */
  loadNextPage: () => void;
}

interface ServiceQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous result while a changed key loads, as a search or a filter should. */
  keepsPreviousData?: boolean;
}

export function useServiceQuery<Data>(
  queryKey: QueryKey,
  load: (context: ServiceContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  const { tabName, isHidden } = useEnclosingTab();
  return useQuery({
    queryKey: [tabName, ...queryKey],
    queryFn: () => load(context),
    enabled: isEnabled && !isHidden,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** `loadPage` receives a null cursor for the first page. `data` is all loaded pages joined. */
export function usePagedServiceQuery<Item, Cursor = number>(
  queryKey: QueryKey,
  loadPage: (context: ServiceContext, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedQueryState<Item> {
  const context = useServiceContext();
  const { tabName, isHidden } = useEnclosingTab();
  const query = useInfiniteQuery({
    queryKey: [tabName, ...queryKey],
    enabled: !isHidden,
    queryFn: ({ pageParam }) => loadPage(context, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: joinPages<Item, Cursor>,
  });

  return {
    data: query.data?.items,
    totalCount: query.data?.totalCount,
    error: query.error,
    refetch: query.refetch,
    loadNextPage: () => {
      // A new page would mark the outdated pages before it as fresh.
      if (!isHidden) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

function joinPages<Item, Cursor>({
  pages,
}: InfiniteData<Page<Item, Cursor>>): Pick<Page<Item>, 'items' | 'totalCount'> {
  return { items: pages.flatMap(page => page.items), totalCount: pages[0]?.totalCount };
}
