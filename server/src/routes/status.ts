import type { ServerContext } from '../context';
import type { ApiRouter } from './router';

export function registerStatusRoutes(
  router: ApiRouter,
  { database, settings }: ServerContext,
): void {
  router.handle('getHealth', async () => {
    await database.execute('SELECT 1');
    return { status: 'ok' as const };
  });

  router.handle('getServerInfo', () => ({
    contactEmail: settings.contactEmail,
  }));
}
