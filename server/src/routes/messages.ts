import type { ServerContext } from '../context';
import { listMessages } from '../services/messages/history';
import { setReaction } from '../services/messages/reactions';
import { sendMessage } from '../services/messages/send';
import type { ApiRouter } from './router';

export function registerMessageRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  router.handle('sendMessage', ({ session, input }) =>
    sendMessage(context, { ...input, senderId: session.userId }),
  );

  router.handle('listMessages', ({ session, input }) =>
    listMessages(context, session.userId, input),
  );

  router.handle('setReaction', ({ session, input }) =>
    setReaction(context, session.userId, input),
  );
}
