import type { Page, RouteInput, RouteName, RouteOutput } from '@kikir/common';
import type {
  DataTag,
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

export type PagedRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never;
}[RouteName];

/** A query key that tells TanStack Query the type of its data. */
type TypedQueryKey<Data> = DataTag<QueryKey, Data>;

function buildQueryKey<Data>(
  name: RouteName,
  input: object,
): TypedQueryKey<Data> {
  const queryKey: QueryKey = [name, input];
  return queryKey as TypedQueryKey<Data>;
}

export function getQueryKey<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
): TypedQueryKey<RouteOutput<Name>> {
  return buildQueryKey(name, input);
}

export function getPagedQueryKey<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name>,
): TypedQueryKey<InfiniteData<RouteOutput<Name>>> {
  return buildQueryKey(name, input);
}

export const ME_QUERY_KEY = getQueryKey('getMe', {});

/** Marks every cached result of these routes as stale, and refetches the displayed ones. */
export function invalidateRoutes(
  queryClient: QueryClient,
  names: readonly RouteName[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => names.includes(queryKey[0] as RouteName),
  });
}
