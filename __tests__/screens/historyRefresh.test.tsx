import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices } from '../../dev/standIns';
import { renderApp } from '../support/renderApp';
import { CREDENTIALS, NOW_MS, setUpSyncFixture } from '../support/syncFixture';
import { pressControl } from '../support/walkScreens';

const fixture = setUpSyncFixture();

test('shows another phone’s walk when History is pulled down', async () => {
  const otherPhone = await fixture.startRegisteredClient();
  const services = createFakeServices({ apiBaseUrl: otherPhone.proxy.url });
  services.clock.setTimeMs(NOW_MS);
  await renderApp({
    services,
    async prepare({ session, syncQueue }) {
      await otherPhone.saveWalk({ focus: 'Schools' });
      await otherPhone.waitForSync();
      await session.signIn(CREDENTIALS);
      await syncQueue.flushSyncQueue();
    },
  });
  await pressControl('tab', 'History');
  await otherPhone.saveWalk({ focus: 'The harbour' });
  await otherPhone.waitForSync();
  expect(screen.queryByText('The harbour')).toBeNull();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByText('The harbour', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  await act(async () => services.isOnline.setState(false));
});
