import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** Logs one line per response. Headers, queries and bodies are left out, since they carry secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
