import { SESSION_REVOKED_CLOSE_CODE } from '../../src/community/liveConnection';
import {
  createSignedInCommunity,
  createTestCommunity,
} from '../support/testCommunity';
import { flushPromises } from '../support/flushPromises';

beforeEach(() => jest.useFakeTimers());

async function createConnectedCommunity() {
  const community = await createSignedInCommunity();
  community.getSocket().emitOpen();
  return community;
}

test('opens no socket and starts no timer without an account', async () => {
  const { services } = createTestCommunity();

  services.isForeground.setState(false);
  services.isForeground.setState(true);
  await flushPromises();

  expect(services.sockets).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('connects with the session token after sign-in', async () => {
  const { services } = await createConnectedCommunity();

  expect(services.sockets).toMatchObject([
    { url: 'wss://turas.test/community/live', token: 'token-first' },
  ]);
});

test.each(['isForeground', 'isOnline'] as const)(
  'is connected only while %s is true',
  async storeName => {
    const { services, getSocket } = await createConnectedCommunity();

    services[storeName].setState(false);
    expect(getSocket().isClosed).toBe(true);

    services[storeName].setState(true);
    expect(getSocket().isClosed).toBe(false);
  },
);

test('stays closed after sign-out', async () => {
  const { services, signOut } = await createConnectedCommunity();

  await signOut();
  await jest.runAllTimersAsync();

  expect(services.sockets).toMatchObject([{ isClosed: true }]);
});

test('replaces the socket when the account changes', async () => {
  const { services, signIn } = await createConnectedCommunity();

  await signIn('second');

  expect(services.sockets).toMatchObject([
    { token: 'token-first', isClosed: true },
    { token: 'token-second', isClosed: false },
  ]);
});

test('replies to a heartbeat', async () => {
  const { emitMessage, getSocket } = await createConnectedCommunity();

  await emitMessage({ type: 'heartbeat' });

  expect(getSocket().sentMessages).toEqual(['{"type":"heartbeat"}']);
});

test.each(['not JSON', '{"type":"unknown"}'])('ignores %s', async text => {
  const { getSocket } = await createConnectedCommunity();

  getSocket().emitMessage(text);

  expect(getSocket()).toMatchObject({ isClosed: false, sentMessages: [] });
});

test('verifies the session when the server reports that it is revoked', async () => {
  const { getSocket, server } = await createConnectedCommunity();

  getSocket().emitClose(SESSION_REVOKED_CLOSE_CODE);
  await flushPromises();

  expect(server.requests).toMatchObject([{ url: '/me' }]);
});
