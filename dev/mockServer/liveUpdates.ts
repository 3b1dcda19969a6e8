import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { LiveMessage } from '../../src/api/generated';

const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT: LiveMessage = { type: 'heartbeat' };

/** Sends heartbeats only, because the sample data never changes. */
export function serveLiveUpdates(server: Server): WebSocketServer {
  const socketServer = new WebSocketServer({ server, path: '/community/live' });
  return socketServer.on('connection', socket => {
    const timer = setInterval(
      () => socket.send(JSON.stringify(HEARTBEAT)),
      HEARTBEAT_INTERVAL_MS,
    );
    socket.on('close', () => clearInterval(timer));
  });
}
