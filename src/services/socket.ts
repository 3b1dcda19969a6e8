export interface SocketOptions {
  url: string;
  token: string;
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Opens a WebSocket that is authenticated with `options.token`. */
export type OpenSocket = (options: SocketOptions) => Socket;
