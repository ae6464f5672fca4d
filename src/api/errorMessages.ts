import { formatCount } from '@/lib/text';
import { ApiError, type ApiErrorCode } from './apiError';

/** Maps error codes to the member's words. Each feature keeps a table for its own codes. */
export type ErrorMessages = Partial<Record<ApiErrorCode, string | ((details: ApiError['details']) => string)>>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGES: ErrorMessages = {
  network_error: "We can't reach Samespot. Check your connection and try again.",
  timeout: 'This is taking longer than usual. Please try again.',
  service_unavailable: 'Samespot is having trouble right now. Try again in a moment.',
  unauthorized: 'Please sign in again.',
  not_found: "This isn't available any more.",
  validation_failed: "Something there doesn't look right. Check it and try again.",
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries. Try again in ${formatCount(Math.ceil(Number(retryAfterSeconds) / 60), 'minute')}.`,
  image_too_large: 'That photo is too large. Choose a smaller one.',
  unsupported_image: "We can't read that photo. Choose another one.",
  invalid_media_key: 'A photo has expired. Remove it and add it again.',
  storage_unavailable: "We couldn't save your photo. Try again in a moment.",
};

export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  const message = featureMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(error.details);
}
