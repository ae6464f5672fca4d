import { isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from './generated';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: NonNullable<ErrorBody['details']>;

  constructor({ code, message, details = {} }: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout', 'service_unavailable');
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const { response, message } = error;
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  if (!response) return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message });
  // A response without a code comes from a proxy in front of the server.
  const { code = 'service_unavailable', details } = response.data ?? {};
  return new ApiError({ code, message: response.data?.message ?? message, details });
}
