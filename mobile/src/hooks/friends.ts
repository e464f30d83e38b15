import type { FriendKind, PublicProfile } from '@kikir/common';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  type PagedQuery,
  type RouteMutation,
  usePagedQuery,
  useRouteMutation,
  useRouteQuery,
} from './api';
import { useRefetchOnFocus } from './focusRefetch';

type FollowRouteName =
  | 'followUser'
  | 'unfollowUser'
  | 'acceptFollowRequest'
  | 'declineFollowRequest';

/** The routes whose results depend on who follows whom. */
export const RELATIONSHIP_ROUTES = [
  'listFriends',
  'searchUsers',
  'getUser',
  'getMe',
  'listThreads',
  'getThread',
] as const;

export function useFriends(kind: FriendKind): PagedQuery<PublicProfile> {
  return useRefetchOnFocus(usePagedQuery('listFriends', { kind }));
}

export function useUserSearch(handlePrefix: string): PagedQuery<PublicProfile> {
  return useRefetchOnFocus(
    usePagedQuery('searchUsers', { q: handlePrefix }, { staleTime: 0 }),
  );
}

export function useUserProfile(userId: string): UseQueryResult<PublicProfile> {
  return useRefetchOnFocus(useRouteQuery('getUser', { userId }));
}

export function useFollowMutation<Name extends FollowRouteName>(
  name: Name,
): RouteMutation<Name> {
  return useRouteMutation(name, { invalidates: RELATIONSHIP_ROUTES });
}

/** Counts the loaded pages only. */
export function useFollowRequestCount(): number {
  return useFriends('requests').data?.length ?? 0;
}
