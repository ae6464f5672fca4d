export type ErrorDetails = Record<string, string | number>;

/** An error that is sent to the client. `message` is technical; the app maps `code` to the member's words. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Declares a module's error codes with their HTTP statuses. The codes of all modules form OpenAPI's `ErrorCode`. */
export function defineErrors<Code extends string>(statusByCode: Record<Code, number>) {
  return {
    codes: Object.keys(statusByCode),
    create: (code: Code, message: string, details?: ErrorDetails) =>
      new ApiError(statusByCode[code], code, message, details),
  };
}

export const commonErrors = defineErrors({
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_unavailable: 503,
});

/** The one answer for a resource that is missing, hidden or blocked. */
export function createNotFoundError(resourceName: string): ApiError {
  return commonErrors.create('not_found', `${resourceName} not found`);
}
