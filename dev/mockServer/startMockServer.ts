import { createServer } from 'node:http';
import express from 'express';
import { listenOnLoopback } from '../backend/listenOnLoopback';
import type { CapturedMail, RunningServer } from '../backend/types';
import { createAccountRoutes } from './accountRoutes';
import type { MockDatabase } from './database';
import { createError, sendError } from './errors';
import { createGroupRoutes } from './groupRoutes';
import { serveLiveUpdates } from './liveUpdates';
import { createPrayerRoutes } from './prayerRoutes';
import { createSampleDataRoutes } from './sampleDataRoutes';
import { createWalkRoutes } from './walkRoutes';

interface MockServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to the system clock. */
  getTimeMs?(): number;
  onMail?(mail: CapturedMail): void;
}

/** Starts an in-memory API server on the loopback interface. */
export async function startMockServer({
  port,
  getTimeMs = Date.now,
  onMail,
}: MockServerOptions = {}): Promise<RunningServer> {
  const database: MockDatabase = {
    usersByEmail: new Map(),
    usersByToken: new Map(),
  };
  const app = express()
    .use(express.json({ limit: '1mb' }))
    .use(createAccountRoutes(database, getTimeMs, onMail))
    .use(createWalkRoutes(database, getTimeMs))
    .use(createPrayerRoutes(database))
    .use(createSampleDataRoutes(database, getTimeMs))
    .use(createGroupRoutes(database, getTimeMs))
    .use(request => {
      throw createError(
        'not_found',
        `no route matches ${request.method} ${request.path}`,
      );
    })
    .use(sendError);
  const server = createServer(app);
  const { url, close } = await listenOnLoopback(server, port);
  const socketServer = serveLiveUpdates(server);

  return {
    url,
    close() {
      socketServer.clients.forEach(socket => socket.terminate());
      return close();
    },
  };
}
