import type { ServerContext } from '../context';
import { laughAtMessage } from '../services/laughs/laugh';
import { listSavedLaughs } from '../services/laughs/savedLaughs';
import {
  getUnseenLaughs,
  markLaughsSeen,
} from '../services/laughs/unseenLaughs';
import type { ApiRouter } from './router';

export function registerLaughRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  router.handle('laughAtMessage', ({ session, input }) =>
    laughAtMessage(context, session.userId, input.messageId),
  );

  router.handle('listSavedLaughs', ({ session, input }) =>
    listSavedLaughs(context, session.userId, input.cursor),
  );

  router.handle('getUnseenLaughs', ({ session }) =>
    getUnseenLaughs(context, session.userId),
  );

  router.handle('markLaughsSeen', ({ session, input }) =>
    markLaughsSeen(context.database, session.userId, input.sequence),
  );
}
