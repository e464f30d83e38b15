import type { ServerContext } from '../context';
import { getDeck } from '../services/deck/deck';
import { listCategoryHumour } from '../services/swipes/humour';
import { recordSwipes } from '../services/swipes/recordSwipes';
import { undoSwipe } from '../services/swipes/undoSwipe';
import type { ApiRouter } from './router';

export function registerDeckRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  const { database } = context;

  router.handle('recordSwipes', ({ session, input }) =>
    recordSwipes(context, session.userId, input.swipes),
  );

  router.handle('getDeck', ({ session, input }) =>
    getDeck(context, session.userId, input),
  );

  router.handle('undoSwipe', ({ session, input }) =>
    undoSwipe(database, session.userId, input.swipeId),
  );

  router.handle('getHumour', async ({ session }) => ({
    categories: await listCategoryHumour(database, session.userId),
  }));
}
