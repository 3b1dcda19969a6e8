import type { Socket, SocketOptions } from '../../src/services/socket';

const NORMAL_CLOSURE_CODE = 1000;

/** The `emit...` methods act as the server. */
export interface FakeSocket extends Socket {
  url: string;
  token: string;
  sentMessages: string[];
  isClosed: boolean;
  emitOpen(): void;
  emitMessage(text: string): void;
  emitClose(code?: number): void;
}

export interface FakeSocketFactory {
  openSocket(options: SocketOptions): FakeSocket;
  /** Every socket that was opened, oldest first. */
  sockets: FakeSocket[];
}

function createFakeSocket(options: SocketOptions): FakeSocket {
  const socket: FakeSocket = {
    url: options.url,
    token: options.token,
    sentMessages: [],
    isClosed: false,
    send(text) {
      socket.sentMessages.push(text);
    },
    close() {
      if (!socket.isClosed) {
        socket.isClosed = true;
        // A WebSocket reports its own closure asynchronously.
        void Promise.resolve(NORMAL_CLOSURE_CODE).then(options.onClose);
      }
    },
    emitOpen: options.onOpen,
    emitMessage: options.onMessage,
    emitClose(code) {
      socket.isClosed = true;
      options.onClose(code);
    },
  };
  return socket;
}

export function createFakeSocketFactory(): FakeSocketFactory {
  const sockets: FakeSocket[] = [];

  return {
    sockets,
    openSocket(options) {
      const socket = createFakeSocket(options);
      sockets.push(socket);
      return socket;
    },
  };
}
