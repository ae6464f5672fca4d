import type { ErrorBody, ErrorCode } from './generated';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  action_unavailable: 'Someone has already taken care of this.',
  forbidden: "Your role doesn't allow this.",
  invalid_code: 'Wrong or expired code.',
  last_moderator: 'Samespot needs at least one moderator. Add another one first.',
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  not_found: "We couldn't find this. It may have been removed.",
  offer_end_in_past: "The last day can't be in the past.",
  offer_ended: 'This offer has already ended.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  staff_access_required: "This address doesn't have access to the console. Ask a moderator to add it.",
  staff_exists: 'This address already has access.',
  suggestion_reviewed: 'Someone has already reviewed this suggestion.',
  unauthorized: 'Your session had ended. Please try again.',
  validation_failed: "Something here isn't valid. Check it and try again.",
};

/** The generated client throws the response's body, or fetch's own error. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return (error as Partial<ErrorBody> | null)?.code;
}

export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (!code) return "We couldn't reach Samespot. Check your connection and try again.";
  return ERROR_MESSAGES[code] ?? 'Something went wrong on our side. Please try again.';
}
