import { openSocket } from '../../src/native/socket';

const WebSocketMock = jest.fn();
Object.assign(globalThis, { WebSocket: WebSocketMock });

function openTestSocket() {
  const options = {
    url: 'wss://api.example.org/live',
    token: 'token',
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  openSocket(options);
  return { options, webSocket: WebSocketMock.mock.instances.at(-1) };
}

test('sends the token in a header, not in the URL', () => {
  const { options } = openTestSocket();

  expect(WebSocketMock).toHaveBeenLastCalledWith(options.url, null, {
    headers: { Authorization: 'Bearer token' },
  });
});

test('forwards the text of a message and the close code', () => {
  const { options, webSocket } = openTestSocket();

  webSocket.onmessage({ data: '{}' });
  webSocket.onclose({ code: 1006 });

  expect(options.onMessage).toHaveBeenCalledWith('{}');
  expect(options.onClose).toHaveBeenCalledWith(1006);
});
