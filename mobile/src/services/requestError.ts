import {
  type ErrorBody,
  type ErrorCode,
  STATUS_BY_ERROR_CODE,
} from '@kikir/common';

/** `unreachable` means that no response of the API arrived. */
export type RequestErrorCode = ErrorCode | 'unreachable';

/** Client error statuses that say nothing about the request's content. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(`Request failed with code ${code} and status ${status ?? 'none'}`);
  }
}

/** Also accepts a body that is not an ErrorBody, such as a proxy's error page. */
export function toRequestError(
  status: number,
  body: Partial<ErrorBody> | undefined,
): RequestError {
  const error = body?.error;
  if (error && error.code in STATUS_BY_ERROR_CODE) {
    return new RequestError(error.code, status, error.retryAfterSeconds);
  }
  return new RequestError(
    status === 413 ? 'body_too_large' : 'unavailable',
    status,
  );
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** True when the server refused the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is RequestError {
  const status = (error instanceof RequestError && error.status) || 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}
