import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function renderProfile() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('tab', { name: 'Profile' }));
  return app;
}

test('shows totals in miles once miles are selected', async () => {
  const { user } = await renderProfile();

  await user.press(screen.getByRole('tab', { name: 'Miles' }));

  expect(screen.getByText('0.0 mi')).toBeOnTheScreen();
});

test('schedules a guest’s reminder on an added day', async () => {
  const { services, user } = await renderProfile();
  await user.press(screen.getByRole('switch', { name: /Reminders/ }));

  await user.press(
    screen.getByRole('checkbox', { name: 'Tuesday', checked: false }),
  );

  expect(services.notifications.getState().reminders).toMatchObject({
    days: expect.arrayContaining([2]),
  });
});

test('shows that reminders are blocked when the permission is denied', async () => {
  const { services, user } = await renderProfile();
  services.permissions.updateState({ notificationAccess: 'blocked' });

  await user.press(screen.getByRole('switch', { name: /Reminders/ }));

  expect(screen.getByText('Blocked in device settings')).toBeOnTheScreen();
});
