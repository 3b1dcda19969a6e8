import { HttpStatusCode } from 'axios';
import { ApiError, type ApiErrorCode } from '../api/ApiError';

/** Errors that would also fail every following request. */
const BLOCKING_CODES: ApiErrorCode[] = [
  'offline',
  'unreachable',
  'unauthorized',
  'account_deleted',
  'rate_limited',
  'unavailable',
];

/** Returns whether the server refused one request, while others may succeed. */
export function isRequestError(error: unknown): error is ApiError {
  return error instanceof ApiError && !BLOCKING_CODES.includes(error.code);
}

/** Returns whether repeating the same request later cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    isRequestError(error) &&
    error.code !== 'walk_in_future' &&
    error.status !== null &&
    error.status !== HttpStatusCode.RequestTimeout &&
    error.status < HttpStatusCode.InternalServerError
  );
}
