import type { Express } from 'express';
import type { ServerContext } from '../context';
import { registerAccountRoutes } from './account';
import { registerAuthRoutes } from './auth';
import { createApiRouter } from './router';
import { registerStatusRoutes } from './status';

export function registerRoutes(app: Express, context: ServerContext): void {
  const router = createApiRouter(app, context);
  // Express matches routes in order, so the most frequent come first.
  registerAccountRoutes(router, context);
  registerAuthRoutes(router, context);
  registerStatusRoutes(router, context);
}
