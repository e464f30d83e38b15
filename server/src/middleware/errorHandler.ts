import { type ErrorBody, STATUS_BY_ERROR_CODE } from '@kikir/common';
import type { ErrorRequestHandler, Request } from 'express';
import { z } from 'zod';
import { ApiError, createBodyTooLargeError, RateLimitError } from '../errors';
import type { Logger } from '../logger';

/** What Express and its body parsers throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) {
    return new ApiError('internal', 'Internal server error', { cause: error });
  }
  return clientError.limit === undefined
    ? new ApiError('invalid_input', `Malformed request: ${clientError.message}`)
    : createBodyTooLargeError(clientError.limit);
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError(
    'not_found',
    `No route matches ${request.method} ${request.path}`,
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (thrown, request, response, next) => {
    if (response.headersSent) {
      next(thrown);
      return;
    }
    const error = toApiError(thrown);
    const status = STATUS_BY_ERROR_CODE[error.code];
    if (status >= 500) {
      logger.error(
        { err: error, method: request.method, path: request.path },
        'request failed',
      );
    }
    const body: ErrorBody = {
      error: { code: error.code, message: error.message },
    };
    if (error instanceof RateLimitError) {
      body.error.retryAfterSeconds = error.retryAfterSeconds;
      response.setHeader('Retry-After', error.retryAfterSeconds);
    }
    response.status(status).setHeader('Cache-Control', 'no-store').json(body);
  };
}
