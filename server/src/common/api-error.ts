import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** The closed list of error codes. The app translates each one. */
export const STATUS_BY_ERROR_CODE = {
  INVALID_REQUEST: 400,
  CODE_INVALID: 400,
  CODE_EXPIRED: 400,
  CODE_LOCKED: 400,
  POSITION_IMPRECISE: 400,
  POSITION_OUTSIDE_NETWORK: 400,
  NOTE_REQUIRED: 400,
  UNKNOWN_LINE: 400,
  UNKNOWN_STOP: 400,
  UNKNOWN_COMMENT: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  ACCOUNT_SUSPENDED: 403,
  OWN_CONTENT: 403,
  PREMIUM_REQUIRED: 403,
  ALERT_LIMIT_REACHED: 403,
  NOT_FOUND: 404,
  NETWORK_UNAVAILABLE: 404,
  REPORT_HIDDEN: 404,
  REPORT_DELETED: 410,
  REPORT_ID_TAKEN: 409,
  REPORT_EXPIRED: 409,
  COMMENT_LIMIT_REACHED: 409,
  DISPLAY_NAME_TAKEN: 409,
  ALREADY_MODERATED: 409,
  DEPARTURE_CANCELLED: 409,
  DEPARTURE_PASSED: 409,
  PREDICTION_CLOSED: 409,
  ALREADY_STAKED: 409,
  INSUFFICIENT_FLEEZ: 409,
  PACK_FULL: 409,
  PACK_NAME_TAKEN: 409,
  ALREADY_IN_PACK: 409,
  BODY_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  REPORT_COOLDOWN: 429,
  REPORT_DAILY_LIMIT: 429,
  INTERNAL_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
} as const satisfies Record<string, ContentfulStatusCode>;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Sent as the Retry-After header. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
