import { createFakeSocketFactory } from '../../dev/standIns';
import {
  HEARTBEAT_TIMEOUT_MS,
  openReconnectingSocket,
} from '../../src/community/reconnectingSocket';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());

function openTestSocket() {
  const { openSocket, sockets } = createFakeSocketFactory();
  const onMessage = jest.fn();
  const socket = openReconnectingSocket(openSocket, {
    url: 'wss://turas.test',
    token: 'token',
    onOpen: jest.fn(),
    onMessage,
    onClose: jest.fn(),
  });

  function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    sockets[sockets.length - 1].emitClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { socket, sockets, onMessage, measureReconnectDelayMs };
}

test('doubles the reconnect delay up to one minute', () => {
  const { measureReconnectDelayMs } = openTestSocket();

  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

test('shortens the reconnect delay by a random jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(openTestSocket().measureReconnectDelayMs()).toBe(1500);
});

test('resets the reconnect delay when a message arrives', () => {
  const { sockets, measureReconnectDelayMs } = openTestSocket();
  measureReconnectDelayMs();

  sockets[1].emitMessage('text');

  expect(measureReconnectDelayMs()).toBe(2000);
});

test('replaces a socket after the heartbeat timeout', () => {
  const { sockets } = openTestSocket();
  sockets[0].emitOpen();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 2000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('restarts the heartbeat timeout when a message arrives', () => {
  const { sockets } = openTestSocket();
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  sockets[0].emitMessage('text');
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(sockets[0].isClosed).toBe(false);
});

test('ignores messages from a replaced socket', () => {
  const { sockets, onMessage, measureReconnectDelayMs } = openTestSocket();
  measureReconnectDelayMs();

  sockets[0].emitMessage('text');

  expect(onMessage).not.toHaveBeenCalled();
});

test('drops text that is sent before the socket opens', () => {
  const { socket, sockets } = openTestSocket();

  socket.send('text');

  expect(sockets[0].sentMessages).toEqual([]);
});

test('cancels a scheduled reconnection when closed', () => {
  const { socket, sockets } = openTestSocket();
  sockets[0].emitClose();

  socket.close();

  expect(jest.getTimerCount()).toBe(0);
});
