import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Updates a cached result without making it count as fresh. A fetch in flight
 * may have read older data, so `update` runs again on its result and must be idempotent.
 */
export function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data>,
  update: (data: NoInfer<Data>) => NoInfer<Data>,
): void {
  const queryCache = queryClient.getQueryCache();
  const query = queryCache.find<Data>({ queryKey });
  if (!query) {
    return;
  }
  const applyUpdate = (): void => {
    if (query.state.data !== undefined) {
      query.setState({ data: update(query.state.data) });
    }
  };

  applyUpdate();
  if (query.state.fetchStatus !== 'idle') {
    const unsubscribe = queryCache.subscribe(() => {
      if (query.state.fetchStatus === 'idle') {
        unsubscribe();
        applyUpdate();
      }
    });
  }
}
