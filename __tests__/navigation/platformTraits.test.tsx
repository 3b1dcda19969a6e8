import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/standIns';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/walkScreens';

jest.useFakeTimers();

/** react-native-screens applies the style of the innermost, topmost screen that has one. */
function getStatusBarStyle() {
  return screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.statusBarStyle,
  ).at(-1)!.props.statusBarStyle;
}

test('sets the status bar style from the theme', async () => {
  const { runtime } = await renderApp();
  expect(getStatusBarStyle()).toBe('dark');

  await act(() => runtime.preferences.updatePreferences({ themeMode: 'dark' }));

  expect(getStatusBarStyle()).toBe('light');
});

test('sets a light status bar only while a brand screen is shown', async () => {
  await renderApp();
  await pressControl('tab', 'Profile');

  await pressButton(/^About/);
  expect(getStatusBarStyle()).toBe('light');

  await pressButton('Back');
  expect(getStatusBarStyle()).toBe('dark');
});

test('exposes tabs on iOS as buttons in a tab bar', async () => {
  await renderApp({ services: createFakeServices({ platform: 'ios' }) });

  const tab = screen.getByRole('button', { name: 'Walk', selected: true });
  const [tabBar] = screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      node.props.accessibilityRole === 'tabbar',
  );
  expect(tabBar).toContainElement(tab);
});
