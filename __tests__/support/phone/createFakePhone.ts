import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import type { AppRuntime } from '../../../src/createAppRuntime';
import type { Services } from '../../../src/services';
import type { LocationFix } from '../../../src/services/location';
import { createFakeNotifeeModule } from './fakeNotifeeModule';
import { createFakePermissionsLibrary } from './fakePermissionsLibrary';
import { createFakeSpeechModule } from './fakeSpeechModule';
import { createPhoneState, type PhoneState } from './phoneState';

export const PLATFORMS = ['android', 'ios'] as const;

/** Slow to load in each process, and unused while no screen is mounted. */
const VIEW_LIBRARIES = [
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-worklets',
];

function createFakeKeychainLibrary() {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => credentials),
    async setGenericPassword(_username: string, password: string) {
      credentials = { password };
    },
    async resetGenericPassword() {
      credentials = false;
    },
  };
}

/**
 * Mocks the native libraries, so that tests run the real adapters. It enables fake timers.
 * The mocks follow the libraries' source, not observations of a device.
 */
export function createFakePhone(
  platform: PhoneState['platform'],
  overrides: Partial<PhoneState> = {},
) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T09:00:00Z') });
  const state = { ...createPhoneState(platform), ...overrides };
  const headlessTasks = new Map<
    string,
    () => (payload: unknown) => Promise<void>
  >();
  const appStateListeners = new Set<(appState: string) => void>();
  let reactNative: typeof import('react-native');
  let watchOptions: object | null = null;

  function emitEvent(name: string, payload: unknown) {
    reactNative.DeviceEventEmitter.emit(name, payload);
  }

  const notifications = createFakeNotifeeModule(state, {
    emitEvent,
    runHeadlessTask: (name, payload) => headlessTasks.get(name)!()(payload),
  });
  const database = createMemoryStorage();
  const keychain = createFakeKeychainLibrary();
  const permissions = createFakePermissionsLibrary(state);
  const speech = createFakeSpeechModule(state);
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const splashScreen = { hide: jest.fn() };
  const haptics = { trigger: jest.fn() };
  const geolocationModule = {
    addListener() {},
    removeListeners() {},
    setConfiguration: jest.fn(),
    startObserving(options: object) {
      watchOptions = options;
    },
    stopObserving() {
      watchOptions = null;
    },
  };
  const libraries = {
    '@react-native-async-storage/async-storage': {
      createAsyncStorage: () => database,
    },
    '@react-native-community/datetimepicker': 'DateTimePicker',
    '@react-native-community/netinfo': netInfo,
    'react-native-bootsplash': splashScreen,
    'react-native-config': {},
    'react-native-device-info': {
      isLocationEnabled: async () => state.isLocationEnabled,
      isHeadphonesConnected: async () => state.hasHeadphones,
    },
    'react-native-haptic-feedback': haptics,
    '@react-native-documents/picker': {},
    'react-native-share': {},
    'react-native-view-shot': {},
    'react-native-keychain': keychain,
    'react-native-localize': { getTimeZone: () => 'Europe/Dublin' },
    'react-native-maps': {},
    'react-native-permissions': permissions,
    'react-native-webview': {},
  };

  /** Ends the previous process, if any. Storage, settings and triggers remain. */
  function startProcess() {
    // Drops the timers. `clearAllTimers` would also reset the clock.
    jest.useFakeTimers({ now: Date.now() });
    jest.resetModules();
    appStateListeners.clear();
    notifications.stopService();
    speech.dropSpeech();
    watchOptions = null;

    Object.entries(libraries).forEach(([name, library]) =>
      jest.doMock(name, () => library),
    );
    reactNative = require('react-native');
    reactNative.Platform.OS = platform;
    Object.assign(reactNative.NativeModules, {
      NotifeeApiModule: notifications.nativeModule,
      RNCGeolocation: geolocationModule,
      RNSpeech: speech.nativeModule,
    });
    Object.assign(reactNative.AppState, {
      currentState: state.appState,
      addEventListener(_type: string, listener: (appState: string) => void) {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    });
    jest
      .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
      .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  }

  /** Returns the real adapters of a new process, which cannot render. */
  function createServices(): Services {
    VIEW_LIBRARIES.forEach(name => jest.doMock(name, () => ({})));
    startProcess();
    return require('../../../src/native/createNativeServices').createNativeServices();
  }

  return {
    state,
    notifications,
    database,
    keychain,
    permissions,
    speech,
    netInfo,
    splashScreen,
    haptics,
    geolocationModule,
    emitEvent,
    startProcess,
    createServices,
    /** Null while GPS is off. */
    getWatchOptions: () => watchOptions,
    /** Starts the real runtime in a new process, with no screen mounted. */
    async launchRuntime() {
      const services = createServices();
      const runtime: AppRuntime =
        require('../../../src/createAppRuntime').createAppRuntime(services);
      await runtime.startApp();
      await jest.advanceTimersByTimeAsync(0);
      return runtime;
    },
    async setAppState(appState: PhoneState['appState']) {
      state.appState = appState;
      appStateListeners.forEach(listener => listener(appState));
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Advances the clock to each fix, and delivers it while GPS is on. */
    async emitFixes(fixes: LocationFix[]) {
      for (const {
        latitude,
        longitude,
        accuracyM,
        speedMps,
        timeMs,
      } of fixes) {
        await jest.advanceTimersByTimeAsync(Math.floor(timeMs) - Date.now());
        if (watchOptions) {
          emitEvent('geolocationDidChange', {
            coords: {
              latitude,
              longitude,
              accuracy: accuracyM,
              speed: speedMps ?? (platform === 'ios' ? -1 : 0),
            },
            timestamp: timeMs,
          });
        }
      }
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
