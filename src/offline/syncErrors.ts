import { HttpStatusCode } from 'axios';
import { ApiError } from '../api/ApiError';

const BLOCKING_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.ServiceUnavailable,
];

/** Returns whether every following request would fail too. Any other error concerns one item. */
export function isBlockingError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null ||
      error.code === 'unavailable' ||
      BLOCKING_STATUSES.includes(error.status))
  );
}

/** Returns whether repeating the same request later cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isBlockingError(error) &&
    error.code !== 'walk_in_future' &&
    error.status !== null &&
    error.status !== HttpStatusCode.RequestTimeout &&
    error.status < HttpStatusCode.InternalServerError
  );
}
