import type { Socket, SocketOptions } from '../services/socket';

export function openSocket(options: SocketOptions): Socket {
  const webSocket = new WebSocket(options.url, null, {
    headers: { Authorization: `Bearer ${options.token}` },
  });
  webSocket.onopen = () => options.onOpen();
  webSocket.onmessage = event => options.onMessage(event.data);
  // React Native follows each `error` event with a `close` event.
  webSocket.onclose = event => options.onClose(event.code);
  return webSocket;
}
