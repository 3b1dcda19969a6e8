import { createSignedInCommunity } from '../support/testCommunity';
import { flushPromises } from '../support/flushPromises';

beforeEach(() => jest.useFakeTimers());

test('registers nothing until the switch is used', async () => {
  const { server, services } = await createSignedInCommunity();

  expect(server.requests).toEqual([]);
  expect(services.pushGateway.registrations).toEqual([]);
});

test('registers one token with the server and the gateway', async () => {
  const { notifications, server, services } = await createSignedInCommunity();

  await notifications.setEnabled(true);
  await flushPromises();

  const token = services.pushGateway.getRegisteredToken();
  expect(server.requests).toEqual([
    {
      url: '/devices',
      body: { token, platform: 'android', community_enabled: true },
    },
  ]);
});

test('unregisters from the server and the gateway when disabled', async () => {
  const { notifications, server, services } = await createSignedInCommunity();
  await notifications.setEnabled(true);
  await flushPromises();

  await notifications.setEnabled(false);
  await flushPromises();

  expect(server.requests[1].body).toMatchObject({ community_enabled: false });
  expect(services.pushGateway.getRegisteredToken()).toBeNull();
});

test('sends an offline change on reconnection', async () => {
  const { notifications, server, services } = await createSignedInCommunity();
  services.isOnline.setState(false);
  await notifications.setEnabled(true);
  await flushPromises();
  expect(server.requests).toHaveLength(0);

  services.isOnline.setState(true);
  await flushPromises();

  expect(server.requests).toHaveLength(1);
});

test('sends an offline change after a restart', async () => {
  const { notifications, services } = await createSignedInCommunity();
  await notifications.setEnabled(true);
  services.isOnline.setState(false);
  await notifications.setEnabled(false);

  const { server } = await createSignedInCommunity({
    storage: services.storage,
  });

  expect(server.requests).toMatchObject([
    { body: { community_enabled: false } },
  ]);
});

test('retries a failed request when the socket connects', async () => {
  const { notifications, server, getSocket } = await createSignedInCommunity();
  server.isReachable = false;
  await notifications.setEnabled(true);
  await flushPromises();

  server.isReachable = true;
  getSocket().emitOpen();
  await flushPromises();

  expect(server.requests).toHaveLength(1);
});

test('unregisters from the gateway on sign-out', async () => {
  const { notifications, services, signOut } = await createSignedInCommunity();
  await notifications.setEnabled(true);
  await flushPromises();

  await signOut();

  expect(services.pushGateway.getRegisteredToken()).toBeNull();
});

test('shows a message from the registered gateway', async () => {
  const { notifications, services } = await createSignedInCommunity();
  const message = { id: 'message', title: 'Title', body: 'Body' };
  await notifications.setEnabled(true);
  await flushPromises();

  await services.pushGateway.emitMessage(message);

  expect(services.notifications.getState().communityNotifications).toEqual([
    message,
  ]);
});
