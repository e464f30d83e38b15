import type { ErrorCode } from '@kikir/common';
import type { ZodError } from 'zod';

/** A failure that the client receives as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

export function createBodyTooLargeError(maxBytes: number): ApiError {
  return new ApiError(
    'body_too_large',
    `The request body exceeds ${maxBytes} bytes`,
  );
}

/** A failure that the operator can fix. A command prints its message without a stack trace. */
export class ConfigurationError extends Error {}

const MAX_REPORTED_ISSUES = 5;

/** Formats validation issues as "path: problem; path: problem". */
export function formatValidationError({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
}

export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) {
    return getErrorMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}
