import type { ServerContext } from '../context';
import { blockUser, listBlocks, unblockUser } from '../services/safety/blocks';
import { createMute, deleteMute, listMutes } from '../services/safety/mutes';
import { createReport, withdrawReport } from '../services/safety/reports';
import type { ApiRouter } from './router';

export function registerSafetyRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  const { database } = context;

  router.handle('blockUser', ({ session, input }) =>
    blockUser(context, session.userId, input.userId),
  );

  router.handle('unblockUser', ({ session, input }) =>
    unblockUser(context, session.userId, input.userId),
  );

  router.handle('listBlocks', ({ session, input }) =>
    listBlocks(database, session.userId, input),
  );

  router.handle('createMute', ({ session, input }) =>
    createMute(database, session.userId, input),
  );

  router.handle('deleteMute', ({ session, input }) =>
    deleteMute(database, session.userId, input.muteId),
  );

  router.handle('listMutes', ({ session, input }) =>
    listMutes(database, session.userId, input),
  );

  router.handle('createReport', ({ session, input }) =>
    createReport(database, session.userId, input),
  );

  router.handle('withdrawReport', ({ session, input }) =>
    withdrawReport(database, session.userId, input),
  );
}
