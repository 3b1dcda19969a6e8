import type { OpenSocket, Socket, SocketOptions } from '../services/socket';

/** The server sends a heartbeat every 25 s, so this allows one to be lost. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** The jitter spreads out the reconnections that follow a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 2);
}

/** Reconnects until it is closed. Text that is sent while disconnected is dropped. */
export function openReconnectingSocket(
  openSocket: OpenSocket,
  options: SocketOptions,
): Socket {
  let currentSocket: Socket | null = null;
  let isOpen = false;
  let failureCount = 0;
  // Holds the heartbeat timeout while a socket exists, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function closeConnection(): void {
    const socket = currentSocket;
    currentSocket = null;
    isOpen = false;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeConnection();
    timer = setTimeout(openConnection, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function restartHeartbeatTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function openConnection(): void {
    // A replaced socket can still emit events, which must be ignored.
    const socket = openSocket({
      ...options,
      onOpen() {
        if (socket !== currentSocket) {
          // Android ignores `close` until the handshake completes.
          socket.close();
          return;
        }
        isOpen = true;
        options.onOpen();
      },
      onMessage(text) {
        if (socket === currentSocket) {
          failureCount = 0;
          restartHeartbeatTimeout();
          options.onMessage(text);
        }
      },
      onClose(code) {
        if (socket === currentSocket) {
          scheduleReconnect();
          options.onClose(code);
        }
      },
    });
    currentSocket = socket;
    restartHeartbeatTimeout();
  }

  openConnection();
  return {
    close: closeConnection,
    send(text) {
      if (isOpen) {
        currentSocket?.send(text);
      }
    },
  };
}
