import { z } from 'zod/v3';
import type { LiveClientMessage } from '../api/generated';
import { zLiveMessage } from '../api/generated/zod.gen';
import type { Services } from '../services';
import type { Socket } from '../services/socket';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import type { Unsubscribe } from '../utils/store';
import { openReconnectingSocket } from './reconnectingSocket';
import type { ReadableSession } from './types';

export const SESSION_REVOKED_CLOSE_CODE = 4401;

/** A newer server may name unknown topics, and an older one names none. */
const liveMessageSchema = z
  .object({
    type: z.literal('refresh'),
    topics: z.array(z.string()).optional(),
  })
  .or(zLiveMessage);

export type LiveEvent =
  | z.infer<typeof liveMessageSchema>
  | { type: 'connected' }
  | { type: 'sessionRevoked' };

export interface LiveConnection {
  addListener(listener: (event: LiveEvent) => void): Unsubscribe;
  sendMessage(message: LiveClientMessage): void;
  /** The server sends notifications only to a connection that names a device. */
  setDeviceToken(deviceToken: string | null): void;
}

/** Stays connected while the user is signed in, online and in the foreground. */
export function createLiveConnection(
  { apiBaseUrl, isForeground, isOnline, openSocket }: Services,
  session: ReadableSession,
): LiveConnection {
  const listeners = new Set<(event: LiveEvent) => void>();
  let deviceToken: string | null = null;
  let connection: { url: string; token: string; socket: Socket } | null = null;

  function emitEvent(event: LiveEvent): void {
    listeners.forEach(listener => listener(event));
  }

  function sendMessage(message: LiveClientMessage): void {
    connection?.socket.send(JSON.stringify(message));
  }

  function handleMessage(text: string): void {
    // A newer server may send message types that this version does not know.
    const message = parseJsonOrNull(liveMessageSchema, text);
    if (message?.type === 'heartbeat') {
      sendMessage({ type: 'heartbeat' });
    } else if (message) {
      emitEvent(message);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === SESSION_REVOKED_CLOSE_CODE) {
      emitEvent({ type: 'sessionRevoked' });
    }
  }

  function buildUrl(): string {
    const query = deviceToken
      ? `?device_token=${encodeURIComponent(deviceToken)}`
      : '';
    return `${apiBaseUrl.replace(/^http/, 'ws')}/community/live${query}`;
  }

  function updateConnection(): void {
    const canConnect = isOnline.getState() && isForeground.getState();
    const token = canConnect ? session.getToken() : null;
    const url = buildUrl();
    if (connection?.token === token && connection.url === url) {
      return;
    }
    connection?.socket.close();
    connection = null;
    if (token !== null) {
      const socket = openReconnectingSocket(openSocket, {
        url,
        token,
        onOpen: () => emitEvent({ type: 'connected' }),
        onMessage: handleMessage,
        onClose: handleClose,
      });
      connection = { url, token, socket };
    }
  }

  session.subscribe(updateConnection);
  isOnline.subscribe(updateConnection);
  isForeground.subscribe(updateConnection);

  return {
    sendMessage,
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setDeviceToken(nextDeviceToken) {
      deviceToken = nextDeviceToken;
      updateConnection();
    },
  };
}
