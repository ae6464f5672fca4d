import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';

const AUTH_ERROR_MESSAGES: ErrorMessages = {
  invalid_code: 'Wrong or expired code',
  mail_unavailable: "We couldn't send the email. Check the address and try again.",
};

export function getAuthErrorMessage(error: Error | null): string | undefined {
  return error ? getErrorMessage(error, AUTH_ERROR_MESSAGES) : undefined;
}
