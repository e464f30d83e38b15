import type { RouteInput, RouteName, RouteOutput } from '@kikir/common';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getPagedQueryKey,
  getQueryKey,
  invalidateRoutes,
  type PagedRouteName,
} from '../services/cache/queryKeys';
import { useAccount } from './services';
import { useShowError } from './toasts';

type PageItem<Name extends PagedRouteName> = RouteOutput<Name>['items'][number];

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export type RouteMutation<Name extends RouteName> = UseMutationResult<
  RouteOutput<Name>,
  Error,
  RouteInput<Name>
>;

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
}

interface RouteMutationOptions<Name extends RouteName> extends Pick<
  UseMutationOptions<RouteOutput<Name>, Error, RouteInput<Name>>,
  'onSuccess'
> {
  /** The routes whose cached results the mutation outdates. It stays pending until they are refetched. */
  invalidates?: readonly RouteName[];
  /** True when the caller displays the error itself. Otherwise it appears as a toast. */
  hasInlineError?: boolean;
}

export function useRouteQuery<Name extends Exclude<RouteName, PagedRouteName>>(
  name: Name,
  input: RouteInput<Name>,
  options?: QueryOptions,
): UseQueryResult<RouteOutput<Name>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(name, input),
    queryFn: () => api.call(name, input),
    ...options,
  });
}

function selectItems<Name extends PagedRouteName>({
  pages,
}: InfiniteData<RouteOutput<Name>>): PageItem<Name>[] {
  return pages.flatMap((page): PageItem<Name>[] => page.items);
}

export function usePagedQuery<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: QueryOptions,
): PagedQuery<PageItem<Name>> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: getPagedQueryKey(name, input),
    queryFn: ({ pageParam }) =>
      api.call(name, { ...input, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: lastPage => lastPage.next,
    select: selectItems<Name>,
    ...options,
  });
}

export function useRouteMutation<Name extends RouteName>(
  name: Name,
  {
    invalidates = [],
    hasInlineError = false,
    onSuccess,
  }: RouteMutationOptions<Name> = {},
): RouteMutation<Name> {
  const { api, queryClient } = useAccount();
  const showError = useShowError();
  return useMutation<RouteOutput<Name>, Error, RouteInput<Name>>({
    mutationFn: input => api.call(name, input),
    onSuccess,
    onError: hasInlineError ? undefined : showError,
    // A refusal usually means that the displayed data is outdated too.
    onSettled: () => invalidateRoutes(queryClient, invalidates),
  });
}
