import type { Express } from 'express';
import type { ServerContext } from '../context';
import { registerAccountRoutes } from './account';
import { registerAuthRoutes } from './auth';
import { registerDeckRoutes } from './deck';
import { registerFriendRoutes } from './friends';
import { registerMediaRoutes } from './media';
import { registerMemeRoutes } from './memes';
import { registerLaughRoutes } from './laughs';
import { registerMessageRoutes } from './messages';
import { registerModerationRoutes } from './moderation';
import { registerPageRoutes } from './pages';
import { createApiRouter } from './router';
import { registerSafetyRoutes } from './safety';
import { registerStatusRoutes } from './status';
import { registerThreadRoutes } from './threads';

export function registerRoutes(app: Express, context: ServerContext): void {
  const router = createApiRouter(app, context);
  // Express matches routes in order, so the most frequent come first.
  registerMediaRoutes(app, context);
  registerDeckRoutes(router, context);
  registerLaughRoutes(router, context);
  registerMessageRoutes(router, context);
  registerThreadRoutes(router, context);
  registerAccountRoutes(router, context);
  registerFriendRoutes(router, context);
  registerSafetyRoutes(router, context);
  registerMemeRoutes(router, context);
  registerAuthRoutes(router, context);
  registerStatusRoutes(router, context);
  registerModerationRoutes(router, context);
  registerPageRoutes(app, context);
}
