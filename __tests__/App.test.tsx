import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/standIns';
import type { AppRuntime } from '../src/createAppRuntime';
import { renderApp } from './support/renderApp';

function startWalk({ recorder }: AppRuntime) {
  return recorder.startWalk();
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('keeps recording when a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices({
    MapView: () => {
      throw new Error('simulated rendering error');
    },
  });

  await renderApp({ services, prepare: startWalk });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.location.isWatching()).toBe(true);
});

test('opens on Retry after storage failed at launch', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));
  const { user } = await renderApp({ services, showsWelcome: true });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Continue without account')).toBeOnTheScreen();
});

test('opens the Walk tab when a reminder is pressed', async () => {
  const { services, user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  await act(async () => services.notifications.emitPress('walk'));

  expect(screen.getByRole('tab', { name: 'Walk' })).toBeSelected();
});

test('returns to a running walk from another tab', async () => {
  const { services, user } = await renderApp({ prepare: startWalk });
  await act(async () => services.notifications.emitPress('community'));

  await user.press(screen.getByRole('button', { name: 'Walk in progress' }));

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
