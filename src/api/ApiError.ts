import type { ErrorCode } from './generated';

/**
 * When no response arrives, the code is `offline` if the phone has no connection
 * and otherwise `unreachable`. `unknown` stands for a code of a newer server.
 */
export type ApiErrorCode =
  ErrorCode | 'account_missing' | 'offline' | 'unreachable' | 'unknown';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  status?: number;
  field?: string | null;
  reason?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The request field that the server rejected, in snake_case. */
  readonly field: string | null;
  /** Why the server rejected `field`, where its value can be wrong in several ways. */
  readonly reason: string | null;
  readonly retryAfterSeconds: number | null;

  constructor({
    code,
    message,
    status,
    field,
    reason,
    retryAfterSeconds,
  }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.field = field ?? null;
    this.reason = reason ?? null;
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the server no longer accepts the request's token. */
export function isTokenRejected(error: unknown): boolean {
  return (
    hasErrorCode(error, 'unauthorized') ||
    hasErrorCode(error, 'account_missing') ||
    hasErrorCode(error, 'account_deleted')
  );
}
