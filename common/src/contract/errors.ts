/** Every error code of the API, with its HTTP status. The app translates each one. */
export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  image_missing: 400,
  image_type_unsupported: 400,
  image_heic: 400,
  image_corrupt: 400,
  image_sides_too_short: 400,
  image_sides_too_long: 400,
  animation_too_long: 400,
  unauthenticated: 401,
  wrong_code: 401,
  suspended: 403,
  deleting: 403,
  forbidden: 403,
  handle_required: 403,
  not_friends: 403,
  cannot_laugh: 403,
  not_found: 404,
  meme_unavailable: 404,
  handle_taken: 409,
  id_conflict: 409,
  swipe_not_latest: 409,
  body_too_large: 413,
  image_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    /** Technical English that names the cause and any limit. */
    message: string;
    /** Present with `rate_limited`. */
    retryAfterSeconds?: number;
  };
}
