import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionFailure } from '../db/connectionError.ts';
import { StorageError } from '../storage/fileStorage.ts';
import { ApiError, commonErrors } from './errors.ts';

/** Express and its body parser mark errors that the client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

/** Maps any thrown value to the error that HTTP and socket clients receive, and logs unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) {
    return commonErrors.create(error.status === 413 ? 'payload_too_large' : 'validation_failed', error.message);
  }

  logger.error({ error }, 'request failed');
  if (error instanceof StorageError) return commonErrors.create('storage_unavailable', 'media storage is unavailable');
  return isConnectionFailure(error)
    ? commonErrors.create('service_unavailable', 'database is unavailable')
    : commonErrors.create('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error, logger);
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).type('json').json(apiError);
  };
}
