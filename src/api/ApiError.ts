import type { ErrorCode } from './generated';

/** `offline` means that no response arrived: no connection, or a timeout. */
export type ApiErrorCode = ErrorCode | 'offline';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  status?: number;
  field?: string | null;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when `code` is `offline`. */
  readonly status: number | null;
  /** The request field that the server rejected, in snake_case. */
  readonly field: string | null;

  constructor({ code, message, status, field }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.field = field ?? null;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the server no longer accepts the request's token. */
export function isTokenRejected(error: unknown): boolean {
  return (
    hasErrorCode(error, 'unauthorized') ||
    hasErrorCode(error, 'account_deleted')
  );
}
