import { type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import { formatValidationError, getErrorMessage } from '../../errors';

/** Lemmy and Bluesky both describe an error this way. */
const errorBodySchema = z.object({
  error: z.string().regex(/^\w{1,100}$/),
  message: z.string().optional().catch(undefined),
});

/** A request to another server that gave no usable response. */
export class RequestError extends Error {
  readonly body: z.infer<typeof errorBodySchema> | undefined;

  constructor(
    message: string,
    private readonly response?: AxiosResponse<unknown>,
  ) {
    const body = errorBodySchema.safeParse(response?.data).data;
    super(body ? `${message} (${body.error})` : message);
    this.body = body;
  }

  /** Lemmy 0.19 reports a rate limit with status 400. */
  get isRateLimited(): boolean {
    return (
      this.response?.status === 429 || this.body?.error === 'rate_limit_error'
    );
  }

  get isTransient(): boolean {
    return !this.response || this.response.status >= 500 || this.isRateLimited;
  }

  /** The wait that the server asks for, as seconds or a date, or in Bluesky's epoch seconds. */
  get retryAfterMs(): number | undefined {
    const retryAfter = String(this.response?.headers['retry-after']);
    const resetSeconds = Number(this.response?.headers['ratelimit-reset']);
    return [
      Number(retryAfter) * 1000,
      Date.parse(retryAfter) - Date.now(),
      resetSeconds * 1000 - Date.now(),
    ].find(waitMs => waitMs >= 0);
  }
}

export class ResponseTooLargeError extends RequestError {}

export function toRequestError(host: string, cause: unknown): RequestError {
  if (isCancel(cause)) {
    return new RequestError(`${host} timed out`);
  }
  const message = `${host}: ${getErrorMessage(cause)}`;
  if (message.includes('maxContentLength')) {
    return new ResponseTooLargeError(message);
  }
  const response = isAxiosError<unknown>(cause) ? cause.response : undefined;
  // A connection that breaks in mid-body leaves a response with a success status.
  return response && response.status >= 300
    ? new RequestError(`${host} responded with ${response.status}`, response)
    : new RequestError(message);
}

export function parseResponse<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new RequestError(
      `Unexpected response. ${formatValidationError(result.error)}`,
    );
  }
  return result.data;
}
