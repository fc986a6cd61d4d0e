import { z } from 'zod';
import { Instant } from './model';

/** Every refusal the API gives, with its HTTP status. Its wording is `errors.<code>`. */
export const errorStatus = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_identified: 403,
  deletion_pending: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  busy: 503,

  code_wrong: 422,
  code_expired: 422,
  code_too_soon: 429,
  sms_unavailable: 503,
  identity_mismatch: 422,
  identification_locked: 429,
  already_linked: 409,
  under_age: 403,

  slot_taken: 409,
  slot_past: 422,
  price_changed: 409,
  visit_limit: 422,
  visit_overlap: 422,
  not_enrolled_physician: 403,
  cancel_closed: 422,
  move_closed: 422,
  move_mismatch: 422,
  visit_closed: 409,
  visit_blocked: 409,
  too_early: 422,

  no_attempt: 422,
  patient_attended: 409,
  doctor_called: 409,
  call_taker_refused: 403,
  not_call_taker: 403,
  video_unavailable: 409,
  seat_taken: 409,
  seat_declined: 409,
  seat_lost: 409,

  invoice_voided: 409,
  card_expired: 422,
  bank_unavailable: 503,

  problem_already_sent: 409,
  problem_too_late: 422,

  no_access: 403,
  records_closed: 403,
  consent_stale: 409,
  end_date_past: 422,
  already_requested: 409,
  has_access: 409,
  never_private: 422,
  ehealth_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ApiError = z.object({
  code: z.enum(Object.keys(errorStatus) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  /** The request field at fault, with `invalid_input`. */
  field: z.string().optional(),
  lockedUntil: Instant.optional(),
  /** When a limited call may be made again. */
  retryAt: Instant.optional(),
  /** With `identification_locked`: this very attempt was a mismatch, and set the lock. */
  mismatch: z.boolean().optional(),
});
export type ApiError = z.infer<typeof ApiError>;
