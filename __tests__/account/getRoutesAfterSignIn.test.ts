import { getRoutesAfterSignIn } from '../../src/account/getRoutesAfterSignIn';

const BROWSER_ROUTE = {
  name: 'Browser',
  key: 'browser-1',
  params: { url: 'https://example.com' },
} as const;

test('leads from the first launch to the tabs', () => {
  const routes = getRoutesAfterSignIn(
    [{ name: 'Welcome' }, { name: 'PasswordReset' }],
    [],
  );

  expect(routes).toEqual([{ name: 'Tabs' }]);
});

test('keeps a screen that was opened before the first sign-in', () => {
  const routes = getRoutesAfterSignIn(
    [{ name: 'Welcome' }, BROWSER_ROUTE, { name: 'Welcome' }],
    [],
  );

  expect(routes).toEqual([{ name: 'Tabs' }, BROWSER_ROUTE]);
});

test('puts the set-up steps above the kept screens, the first on top', () => {
  const routes = getRoutesAfterSignIn(
    [{ name: 'Tabs' }, BROWSER_ROUTE, { name: 'Welcome' }],
    [{ name: 'VisibilitySetup' }, { name: 'GuestData' }],
  );

  expect(routes.map(route => route.name)).toEqual([
    'Tabs',
    'Browser',
    'GuestData',
    'VisibilitySetup',
  ]);
});
