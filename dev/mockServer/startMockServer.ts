import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { CapturedMail } from '../backend/types';
import { createAccountRoutes } from './accountRoutes';
import type { MockDatabase } from './database';
import { createError, sendError } from './errors';
import { serveLiveUpdates } from './liveUpdates';
import { createSampleDataRoutes } from './sampleDataRoutes';
import { createWalkRoutes } from './walkRoutes';

interface MockServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to the system clock. */
  getTimeMs?(): number;
  onMail?(mail: CapturedMail): void;
}

export interface MockServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an in-memory API server on the loopback interface. */
export async function startMockServer({
  port = 0,
  getTimeMs = Date.now,
  onMail,
}: MockServerOptions = {}): Promise<MockServer> {
  const database: MockDatabase = {
    usersByEmail: new Map(),
    usersByToken: new Map(),
  };
  const server = express()
    .use(express.json({ limit: '1mb' }))
    .use(createAccountRoutes(database, getTimeMs, onMail))
    .use(createWalkRoutes(database, getTimeMs))
    .use(createSampleDataRoutes(database, getTimeMs))
    .use(request => {
      throw createError(
        'not_found',
        `no route matches ${request.method} ${request.path}`,
      );
    })
    .use(sendError)
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  const socketServer = serveLiveUpdates(server);

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      socketServer.clients.forEach(socket => socket.terminate());
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
