import { createFakePhone } from '../support/phone/createFakePhone';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const phone = createFakePhone('ios');
  const { isOnline } = phone.createServices();
  const [listener] = phone.netInfo.addEventListener.mock.lastCall;

  listener({ isConnected, isInternetReachable: false });

  expect(isOnline.getState()).toBe(expectedIsOnline);
});

test('disables reachability probes', () => {
  const phone = createFakePhone('ios');
  phone.createServices();

  const [configuration] = phone.netInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)(
  'app state %s gives isForeground %s',
  async (appState, expectedIsForeground) => {
    const phone = createFakePhone('ios');
    const { isForeground } = phone.createServices();

    await phone.setAppState(appState);

    expect(isForeground.getState()).toBe(expectedIsForeground);
  },
);
