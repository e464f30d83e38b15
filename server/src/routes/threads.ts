import type { ServerContext } from '../context';
import { getThread, listThreads } from '../services/threads/mailbox';
import { markThreadRead } from '../services/threads/readMarker';
import type { ApiRouter } from './router';

export function registerThreadRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  const { database } = context;

  router.handle('listThreads', ({ session, input }) =>
    listThreads(database, session.userId, input.cursor),
  );

  router.handle('getThread', ({ session, input }) =>
    getThread(database, session.userId, input.threadId),
  );

  router.handle('markThreadRead', ({ session, input }) =>
    markThreadRead(context, session.userId, input),
  );
}
