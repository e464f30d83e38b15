import type { Express } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { findAccessibleImage } from '../services/media/imageAccess';
import { getImagePath, isMissingFileError } from '../services/media/imageFiles';

/** One day, which bounds how long a cache can serve a meme after it is hidden. */
const LIVE_CACHE_CONTROL = 'public, max-age=86400';

function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'No image is available at this URL');
}

export function registerMediaRoutes(
  app: Express,
  { database, settings }: ServerContext,
): void {
  app.get('/media/:file', async ({ params, query }, response, next) => {
    const image = await findAccessibleImage(database, params.file, query.key);
    if (!image) {
      throw createNotFoundError();
    }
    response.sendFile(
      getImagePath(settings.mediaDirectory, image),
      {
        // MEDIA_DIR may be inside a dot directory.
        dotfiles: 'allow',
        acceptRanges: false,
        headers: {
          'Cache-Control':
            image.status === 'live' ? LIVE_CACHE_CONTROL : 'no-store',
          'Cross-Origin-Resource-Policy': 'cross-origin',
          // A meme's file never changes.
          ETag: `"${image.id}"`,
        },
      },
      error => {
        const isClientConnected = response.socket?.destroyed === false;
        if (error && isClientConnected) {
          next(isMissingFileError(error) ? createNotFoundError() : error);
        }
      },
    );
  });
}
