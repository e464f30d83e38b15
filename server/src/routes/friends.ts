import type { ServerContext } from '../context';
import {
  acceptFollowRequest,
  declineFollowRequest,
} from '../services/friends/followRequests';
import { followUser, unfollowUser } from '../services/friends/follows';
import { listFriends } from '../services/friends/friendLists';
import { getProfile } from '../services/friends/profiles';
import { searchUsers } from '../services/friends/search';
import type { ApiRouter } from './router';

export function registerFriendRoutes(
  router: ApiRouter,
  { database }: ServerContext,
): void {
  router.handle('listFriends', ({ session, input }) =>
    listFriends(database, session.userId, input),
  );

  router.handle('searchUsers', ({ session, input }) =>
    searchUsers(database, session.userId, input),
  );

  router.handle('getUser', ({ session, input }) =>
    getProfile(database, session.userId, input.userId),
  );

  router.handle('followUser', async ({ session, input }) => ({
    state: await followUser(database, session.userId, input.userId),
  }));

  router.handle('unfollowUser', ({ session, input }) =>
    unfollowUser(database, session.userId, input.userId),
  );

  router.handle('acceptFollowRequest', ({ session, input }) =>
    acceptFollowRequest(database, session.userId, input.userId),
  );

  router.handle('declineFollowRequest', ({ session, input }) =>
    declineFollowRequest(database, session.userId, input.userId),
  );
}
