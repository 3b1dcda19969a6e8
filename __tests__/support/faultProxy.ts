import { once } from 'node:events';
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
} from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback } from '../../dev/backend/listenOnLoopback';

export interface ProxiedRequest {
  method: string;
  /** Includes the query. */
  path: string;
  body: Record<string, unknown> | null;
}

export interface ProxiedResponse {
  status: number;
  body: string;
}

/** Returns the response that the client receives. Null drops the connection. */
export type Interceptor = (
  forwardRequest: () => Promise<ProxiedResponse>,
  request: ProxiedRequest,
) => Promise<ProxiedResponse | null>;

export const forwardUnchanged: Interceptor = forwardRequest => forwardRequest();

export const dropRequest: Interceptor = async () => null;

export const dropResponse: Interceptor = async forwardRequest => {
  await forwardRequest();
  return null;
};

export const neverRespond: Interceptor = () => new Promise(() => {});

export function replaceInResponse(
  text: string,
  replacement: string,
): Interceptor {
  return async forwardRequest => {
    const { status, body } = await forwardRequest();
    return { status, body: body.replace(text, replacement) };
  };
}

/** Without `code`, the body is HTML, as from a reverse proxy. */
export function respondWithError(status: number, code?: string): Interceptor {
  const body = code
    ? JSON.stringify({ code, message: code })
    : '<h1>Error</h1>';
  return async () => ({ status, body });
}

/** Runs `action` after the client has sent the first request, before the server receives it. */
export function runBeforeRequest(action: () => Promise<unknown>): Interceptor {
  let completion: Promise<unknown> | undefined;
  return async forwardRequest => {
    completion ??= action();
    await completion;
    return forwardRequest();
  };
}

/** Runs `action` after the server has answered the first request, before the client knows. */
export function runBeforeResponse(action: () => Promise<unknown>): Interceptor {
  let hasRun = false;
  return async forwardRequest => {
    const response = await forwardRequest();
    if (!hasRun) {
      hasRun = true;
      await action();
    }
    return response;
  };
}

async function forwardToServer(
  targetUrl: string,
  { method, url, headers }: IncomingMessage,
  body: string,
): Promise<ProxiedResponse> {
  const request = sendRequest(targetUrl + url, {
    method,
    headers: { ...headers, 'accept-encoding': 'identity' },
    agent: false,
  }).end(body);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, body: await readText(response) };
}

/** Starts a loopback proxy to `targetUrl` that records requests and injects faults. */
export async function startFaultProxy(targetUrl: string) {
  const requests: ProxiedRequest[] = [];
  let rule = { routePrefix: '', interceptor: forwardUnchanged };

  async function handleRequest(incoming: IncomingMessage) {
    const body = await readText(incoming);
    const request = {
      method: incoming.method!,
      path: incoming.url!,
      body: body ? JSON.parse(body) : null,
    };
    requests.push(request);
    const interceptor = matchesRoute(request, rule.routePrefix)
      ? rule.interceptor
      : forwardUnchanged;
    return interceptor(
      () => forwardToServer(targetUrl, incoming, body),
      request,
    );
  }

  const server = createServer(async (incoming, outgoing) => {
    // The request rejects when the client cancels it.
    const response = await handleRequest(incoming).catch(() => null);
    if (response) {
      outgoing
        .writeHead(response.status, { connection: 'close' })
        .end(response.body);
    } else {
      outgoing.destroy();
    }
  });

  return {
    ...(await listenOnLoopback(server)),
    /** `routePrefix` has the form `PUT /walks`. */
    getRequests: (routePrefix = '') =>
      requests.filter(request => matchesRoute(request, routePrefix)),
    clearRequests() {
      requests.length = 0;
    },
    setInterceptor(routePrefix: string, interceptor: Interceptor) {
      rule = { routePrefix, interceptor };
    },
    clearInterceptor() {
      rule = { routePrefix: '', interceptor: forwardUnchanged };
    },
  };
}

function matchesRoute({ method, path }: ProxiedRequest, routePrefix: string) {
  return `${method} ${path}`.startsWith(routePrefix);
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
