import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

test('stays on Welcome when a reminder is pressed after sign-out', async () => {
  const { services } = await renderApp({ showsWelcome: true });

  await act(async () => services.notifications.emitPress('walk'));

  expect(screen.queryByRole('tab', { name: 'Walk' })).toBeNull();
  expect(screen.getByText('Continue without account')).toBeOnTheScreen();
});
