import type { User } from '@kikir/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { ME_QUERY_KEY } from '../services/cache/queryKeys';
import { type RouteMutation, useRouteMutation, useRouteQuery } from './api';
import { useAccount } from './services';

export function useMeQuery(): UseQueryResult<User> {
  return useRouteQuery('getMe', {});
}

/** Returns the signed-in user without refetching. The root navigator loads it before any signed-in screen mounts. */
export function useMe(): User {
  const { data } = useRouteQuery('getMe', {}, { staleTime: Infinity });
  if (!data) {
    throw new Error('useMe was called before getMe was cached');
  }
  return data;
}

function useCacheMe(): (user: User) => void {
  const { queryClient } = useAccount();
  return user => queryClient.setQueryData(ME_QUERY_KEY, user);
}

export function useUpdateMe(): RouteMutation<'updateMe'> {
  return useRouteMutation('updateMe', { onSuccess: useCacheMe() });
}

export function useSetHandle(): RouteMutation<'setHandle'> {
  return useRouteMutation('setHandle', {
    onSuccess: useCacheMe(),
    hasInlineError: true,
  });
}

export function useSetCategories(): RouteMutation<'setCategories'> {
  return useRouteMutation('setCategories', { onSuccess: useCacheMe() });
}
