import type { ServerContext } from '../context';
import { requestDeletion } from '../services/deletion/deletionRequests';
import type { ApiRouter } from './router';

export function registerDeletionRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  router.handle('deleteMe', ({ session }) =>
    requestDeletion(context, session.userId),
  );
}
