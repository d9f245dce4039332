import { z } from 'zod';

/** The HTTP status of each error code. The app translates the code for the user. */
export const ERROR_STATUSES = {
  unauthorized: 401,

  forbidden: 403,
  leader_required: 403,
  membership_ended: 403,
  company_not_verified: 403,
  company_task_read_only: 403,

  not_found: 404,
  invite_not_found: 404,
  link_code_not_found: 404,

  body_too_large: 413,
  photo_too_large: 413,

  validation_failed: 422,
  phone_sign_in_unavailable: 422,
  code_invalid: 422,
  code_expired: 422,
  date_in_future: 422,
  project_archived: 422,
  project_linked: 422,
  project_type_irreversible: 422,
  team_project_required: 422,
  attendance_already_open: 422,
  entry_date_occupied: 422,
  expense_limit_reached: 422,
  photo_limit_reached: 422,
  photo_invalid: 422,
  pdf_invalid: 422,
  invite_expired: 422,
  invite_predates_removal: 422,
  member_limit_reached: 422,
  member_required: 422,
  leader_transfer_required: 422,
  report_submitted: 422,
  report_revision_outdated: 422,
  listing_closed: 422,
  listing_exists: 422,
  already_member: 422,
  application_decided: 422,
  server_restored: 422,

  code_request_limit_reached: 429,
  code_attempt_limit_reached: 429,
  lookup_limit_reached: 429,

  internal_error: 500,
  code_delivery_failed: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** `code` is a plain string so that an installed app can read the codes of a newer server. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A rule violation. The server responds with it, and the app displays it. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
  }
}
