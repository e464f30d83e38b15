import type { InfiniteQueryObserverResult } from '@tanstack/react-query';

/** Waits for a refetch in flight. `fetchNextPage` alone would cancel it, and lose the changes that it brings. */
export async function loadNextPage(
  query: InfiniteQueryObserverResult,
): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
