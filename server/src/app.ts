import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { registerRoutes } from './routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  // JSON responses are never cached, so hashing them would be wasted work.
  app.disable('etag');

  app.use(
    ...(context.middleware ?? []),
    createRequestLogger(context.logger),
    helmet(),
  );
  registerRoutes(app, context);
  app.use(rejectUnknownRoute, createErrorHandler(context.logger));
  return app;
}
