import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod/v3';
import { ApiError } from '../../src/api/ApiError';
import type { ErrorCode } from '../../src/api/generated';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  not_found: 404,
  method_not_allowed: 405,
  email_taken: 409,
  stale_update: 409,
  walk_deleted: 410,
  prayer_deleted: 410,
  prayer_limit_reached: 422,
  payload_too_large: 413,
  invalid_value: 422,
  invalid_reset_code: 422,
  walk_in_future: 422,
  walk_too_fast: 422,
  walk_too_long: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} satisfies Partial<Record<ErrorCode, number>>;

export function createError(
  code: keyof typeof STATUS_BY_CODE,
  message: string,
  field?: string,
): ApiError {
  return new ApiError({ code, message, field, status: STATUS_BY_CODE[code] });
}

/** Express sets `status` on the errors of its body parser. */
function convertError(error: Error & { status?: number | null }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return createError('invalid_value', message, path.join('.'));
  }
  if (error.status === STATUS_BY_CODE.payload_too_large) {
    return createError('payload_too_large', error.message);
  }
  return createError(
    error.status ? 'invalid_request' : 'internal',
    error.message,
  );
}

export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { status, code, message, field } = convertError(error);
  response.status(status!).json({ code, message, field: field ?? undefined });
};
