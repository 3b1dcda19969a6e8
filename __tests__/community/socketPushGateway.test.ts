import type { LiveMessage } from '../../src/api/generated';
import { createSignedInCommunity } from '../support/testCommunity';
import { flushPromises } from '../support/flushPromises';

const MESSAGE = {
  type: 'notification',
  id: '6f1c2d0e-8a4b-4c57-9d3e-2b7a5e9f1c40',
  notification: { kind: 'county_completed', county: 'Sligo' },
} satisfies LiveMessage;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function connectGateway() {
  const community = await createSignedInCommunity({ usesSocketGateway: true });
  await community.notifications.setEnabled(true);
  await flushPromises();
  community.getSocket().emitOpen();
  return community;
}

test('connects with the device token only while enabled', async () => {
  const { getSocket, notifications } = await connectGateway();
  expect(getSocket().url).toContain(
    `?device_token=${notifications.getState().deviceToken}`,
  );

  await notifications.setEnabled(false);
  await flushPromises();

  expect(getSocket().url).not.toContain('device_token');
});

test('shows a message as a local notification', async () => {
  const { emitMessage, services } = await connectGateway();

  await emitMessage(MESSAGE);

  expect(
    services.notifications.getState().communityNotifications,
  ).toMatchObject([{ id: MESSAGE.id, title: 'All of Sligo prayed through' }]);
});

test('acknowledges a message that was shown', async () => {
  const { emitMessage, getSocket } = await connectGateway();

  await emitMessage(MESSAGE);

  expect(getSocket().sentMessages).toEqual([
    JSON.stringify({ type: 'acknowledge', id: MESSAGE.id }),
  ]);
});

test('does not acknowledge a message that could not be shown', async () => {
  const { emitMessage, getSocket, services } = await connectGateway();
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(services.notifications, 'showCommunityNotification')
    .mockRejectedValue(new Error('display failed'));

  await emitMessage(MESSAGE);

  expect(getSocket().sentMessages).toEqual([]);
});
