import { randomBytes } from 'node:crypto';
import { name as appName } from '../app.json';
import {
  createFakePhone,
  type FakePhone,
  PLATFORMS,
} from './support/phone/createFakePhone';
import { generateLineFixes } from './support/walkBuilders';

// With a cold cache, the first test transforms the whole app.
jest.setTimeout(300_000);

let testingLibrary: typeof import('@testing-library/react-native');

// Without this hook, react-native-get-random-values assumes a remote debugger.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

/** Removes what Node has and Hermes lacks, so that a missing polyfill fails here. */
function removeNodeGlobals() {
  Reflect.deleteProperty(globalThis, 'crypto');
  Reflect.deleteProperty(globalThis, 'TextDecoder');
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
  Reflect.deleteProperty(Array.prototype, 'toSorted');
}

async function launchApp(phone: FakePhone) {
  removeNodeGlobals();
  phone.startProcess();
  // Each process has its own module registry, so these cannot be imports.
  const { createElement } = require('react');
  const { AppRegistry, NativeModules } = require('react-native');
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  };
  testingLibrary = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');

  const [name, getComponent] = registerComponent.mock.lastCall;
  expect(name).toBe(appName);
  testingLibrary.render(createElement(getComponent()));
  await testingLibrary.act(() => jest.advanceTimersByTimeAsync(0));
}

async function pressButton(name: string) {
  const { act, fireEvent, screen } = testingLibrary;
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

afterEach(() => testingLibrary.cleanup());

describe.each(PLATFORMS)('on %s', platform => {
  test('replaces the launch screen with Welcome', async () => {
    const phone = createFakePhone(platform);

    await launchApp(phone);

    expect(
      testingLibrary.screen.getByText('Continue without account'),
    ).toBeTruthy();
    expect(phone.splashScreen.hide).toHaveBeenCalled();
  });

  test('records a walk from Start to the Finish action of its notification', async () => {
    const phone = createFakePhone(platform, { backgroundLocation: 'granted' });
    await launchApp(phone);
    const { act, screen } = testingLibrary;
    await pressButton('Continue without account');

    await pressButton('Start prayer walk');
    await act(() => phone.setAppState('background'));
    await act(() =>
      phone.emitFixes(
        generateLineFixes({
          startMs: Date.now(),
          durationSeconds: 960,
          intervalSeconds: 4,
        }),
      ),
    );
    await act(async () => {
      await phone.notifications.pressNotification(
        'Prayer walk in progress',
        'Finish',
      );
      await phone.setAppState('active');
    });
    await pressButton('Finish walk');

    expect(screen.getByText('Qualifying')).toBeTruthy();
    expect(phone.getWatchOptions()).toBeNull();
    expect(phone.haptics.trigger.mock.calls).toEqual([
      ['impactHeavy'],
      ['notificationSuccess'],
    ]);
  });
});
