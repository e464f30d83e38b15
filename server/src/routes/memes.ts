import type { ServerContext } from '../context';
import { getUploadedImage, readUploadBody } from '../middleware/uploadBody';
import { createUpload, listUploads } from '../services/memes/uploads';
import type { ApiRouter } from './router';

export function registerMemeRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  router.handle(
    'uploadMeme',
    ({ session, input, request }) =>
      createUpload(context, session.userId, input, getUploadedImage(request)),
    readUploadBody,
  );

  router.handle('listUploads', ({ session, input }) =>
    listUploads(context, session.userId, input),
  );
}
