import { HttpStatusCode, type AxiosError } from 'axios';
import { z } from 'zod/v3';
import { ApiError, isTokenRejected } from './ApiError';
import type { ErrorCode } from './generated';
import { createClient, type Client } from './generated/client';
import { zErrorBody, zErrorCode } from './generated/zod.gen';

const REQUEST_TIMEOUT_MS = 20_000;
/** The upload rate of a poor mobile connection. */
const MIN_UPLOAD_BYTES_PER_MS = 2;

/** Error codes for responses from a reverse proxy, which have no `ErrorBody`. */
const PROXY_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  [HttpStatusCode.PayloadTooLarge]: 'payload_too_large',
  [HttpStatusCode.TooManyRequests]: 'rate_limited',
};

const errorBodySchema = zErrorBody.extend({
  code: z
    .string()
    .transform(code => zErrorCode.safeParse(code).data ?? ('unknown' as const)),
  reason: z.string().optional(),
});

export type ApiClient = Client;

interface ApiClientOptions {
  baseUrl: string;
  getToken?(): string | null;
  isOnline?(): boolean;
  /** Receives the rejected token, which may no longer be the current one. */
  onUnauthorized?(token: string, error: ApiError): void;
  /** Cancels the client's current and future requests. */
  signal?: AbortSignal;
}

export function calculateUploadTimeoutMs(body: object): number {
  return (
    REQUEST_TIMEOUT_MS +
    Math.ceil(JSON.stringify(body).length / MIN_UPLOAD_BYTES_PER_MS)
  );
}

export function createApiClient({
  baseUrl,
  getToken,
  isOnline = () => true,
  onUnauthorized,
  signal,
}: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
    throwOnError: true,
    auth: () => getToken?.() ?? undefined,
  });

  client.instance.interceptors.response.use(null, (axiosError: AxiosError) => {
    const error = convertToApiError(axiosError, isOnline());
    const authorization = axiosError.config?.headers.get('Authorization');
    if (isTokenRejected(error) && typeof authorization === 'string') {
      onUnauthorized?.(authorization.replace('Bearer ', ''), error);
    }
    throw error;
  });

  return client;
}

/** Omits the axios error, whose request configuration holds the token and the body. */
function convertToApiError(
  { response, message }: AxiosError,
  isOnline: boolean,
): ApiError {
  if (!response) {
    return new ApiError({
      code: isOnline ? 'unreachable' : 'offline',
      message,
    });
  }
  const { status, data, headers } = response;
  const body = errorBodySchema.safeParse(data).data;
  const code = body?.code ?? PROXY_ERROR_CODES[status] ?? 'unavailable';
  return new ApiError({
    code: body?.account_missing ? 'account_missing' : code,
    message: body?.message ?? message,
    field: body?.field,
    reason: body?.reason,
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}
