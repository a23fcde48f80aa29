import { QueryClient } from '@tanstack/react-query';

/**
 * The data is local, so nothing waits for a network or retries. Every mutation invalidates all
 * queries, so none goes stale with age. A result is dropped as soon as no screen shows it, so a
 * form never starts from an outdated copy.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Cancels first, because invalidation alone lets a first load that began earlier finish stale. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
