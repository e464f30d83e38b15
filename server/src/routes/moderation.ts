import type { ServerContext } from '../context';
import { hideMeme, unhideMeme } from '../services/moderation/memeHiding';
import {
  dismissReports,
  listReportedItems,
} from '../services/moderation/reportQueue';
import { listStaffActions } from '../services/moderation/staffActions';
import { suspendUser, unsuspendUser } from '../services/moderation/suspension';
import {
  listPendingUploads,
  reviewUpload,
} from '../services/moderation/uploadQueue';
import type { ApiRouter } from './router';

export function registerModerationRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  const { database } = context;

  router.handle('listReportedItems', ({ input }) =>
    listReportedItems(context, input),
  );

  router.handle('listPendingUploads', ({ input }) =>
    listPendingUploads(context, input),
  );

  router.handle('listStaffActions', ({ input }) =>
    listStaffActions(context, input),
  );

  router.handle('dismissReports', ({ session, input }) =>
    dismissReports(database, session.userId, input),
  );

  router.handle('approveMeme', ({ session, input }) =>
    reviewUpload(database, session.userId, {
      memeId: input.memeId,
      rejectionReason: null,
    }),
  );

  router.handle('rejectMeme', ({ session, input }) =>
    reviewUpload(database, session.userId, {
      memeId: input.memeId,
      rejectionReason: input.reason,
    }),
  );

  router.handle('hideMeme', ({ session, input }) =>
    hideMeme(database, session.userId, input.memeId),
  );

  router.handle('unhideMeme', ({ session, input }) =>
    unhideMeme(database, session.userId, input.memeId),
  );

  router.handle('suspendUser', ({ session, input }) =>
    suspendUser(context, session.userId, input.userId),
  );

  router.handle('unsuspendUser', ({ session, input }) =>
    unsuspendUser(database, session.userId, input.userId),
  );
}
