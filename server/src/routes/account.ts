import type { ServerContext } from '../context';
import { setCategories } from '../services/account/categories';
import { setHandle } from '../services/account/handle';
import { updatePreferences } from '../services/account/preferences';
import { getAccount } from '../services/account/users';
import { requestDeletion } from '../services/deletion/deletionRequests';
import type { ApiRouter } from './router';

export function registerAccountRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  const { database } = context;

  router.handle('getMe', ({ session }) => getAccount(database, session.userId));

  router.handle('updateMe', ({ session, input }) =>
    updatePreferences(database, session.userId, input),
  );

  router.handle('setHandle', ({ session, input }) =>
    setHandle(database, session.userId, input),
  );

  router.handle('setCategories', ({ session, input }) =>
    setCategories(database, session.userId, input.categories),
  );

  router.handle('deleteMe', ({ session }) =>
    requestDeletion(context, session.userId),
  );
}
