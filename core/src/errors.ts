export const ERROR_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  signed_out: 401,
  suspended: 403,
  forbidden: 403,
  pin_required: 403,
  wrong_pin: 403,
  wrong_password: 403,
  wrong_code: 403,
  not_found: 404,
  table_in_use: 409,
  table_changed: 409,
  table_unavailable: 409,
  table_has_sessions: 409,
  total_changed: 409,
  already_paid: 409,
  already_refunded: 409,
  wrong_state: 409,
  in_use: 409,
  phone_taken: 409,
  email_taken: 409,
  name_taken: 409,
  id_taken: 409,
  client_id_reused: 409,
  too_large: 413,
  out_of_stock: 422,
  member_suspended: 422,
  over_credit_limit: 422,
  bad_payment: 422,
  bad_time: 422,
  limit_reached: 422,
  pin_locked: 429,
  too_many_tries: 429,
  internal: 500,
  unavailable: 503,
  // These two arise on the device only.
  unreachable: 0,
  storage_failed: 0,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/**
 * For `invalid`, a message per field path. For `out_of_stock`, `productId` and `left`. For
 * `total_changed`, the fresh `bill`. For a 429, `retryAfterSeconds`.
 */
export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

/** A refusal whose message is fit to show to staff. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export const invalidField = (field: string, message: string): AppError =>
  new AppError('invalid', message, { [field]: message });

export const notFound = (what: string): AppError => new AppError('not_found', `${what} not found`);
