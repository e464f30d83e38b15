import type { RouteName } from '@kikir/common';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateRoutes } from './queryKeys';

/** Unlike invalidation alone, this also restarts a query's first fetch, which may have read older data. */
export async function refetchRoutes(
  queryClient: QueryClient,
  names: readonly RouteName[],
): Promise<void> {
  await Promise.all(
    names.map(name =>
      queryClient.cancelQueries({
        queryKey: [name],
        predicate: query => query.state.data === undefined,
      }),
    ),
  );
  await invalidateRoutes(queryClient, names);
}
