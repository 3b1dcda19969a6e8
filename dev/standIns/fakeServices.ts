import type { HapticEffect, Services } from '../../src/services';
import { createStore, type Store } from '../../src/utils/store';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileService, type FakeFileService } from './fakeFileService';
import { createFakeLinkService, type FakeLinkService } from './fakeLinkService';
import {
  createFakeLocationService,
  type FakeLocationService,
} from './fakeLocationService';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from './fakeNotificationService';
import {
  createFakePermissionService,
  type FakePermissionService,
} from './fakePermissionService';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFakeSocketFactory, type FakeSocket } from './fakeSocketFactory';
import {
  createFakeSpeechService,
  type FakeSpeechService,
} from './fakeSpeechService';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
  type MemoryStorage,
} from './memoryStorage';

export interface FakeServices extends Services {
  clock: FakeClock;
  storage: MemoryStorage;
  files: FakeFileService;
  links: FakeLinkService;
  location: FakeLocationService;
  permissions: FakePermissionService;
  notifications: FakeNotificationService;
  speech: FakeSpeechService;
  isOnline: Store<boolean>;
  isForeground: Store<boolean>;
  pushGateway: FakePushGateway;
  /** The sockets that the default `openSocket` opened. */
  sockets: FakeSocket[];
  playedHaptics: HapticEffect[];
}

/** Returns the services of an online Android phone with all permissions granted. */
export function createFakeServices<Overrides extends Partial<Services> = {}>(
  overrides: Overrides = {} as Overrides,
): Omit<FakeServices, keyof Overrides> & Required<Overrides> {
  const { openSocket, sockets } = createFakeSocketFactory();
  const playedHaptics: HapticEffect[] = [];
  const services: FakeServices = {
    // axios rejects this protocol, so no request leaves the process.
    apiBaseUrl: 'unreachable://api',
    platform: 'android',
    clock: createFakeClock(),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    files: createFakeFileService(),
    links: createFakeLinkService(),
    location: createFakeLocationService(),
    permissions: createFakePermissionService(),
    notifications: createFakeNotificationService(),
    speech: createFakeSpeechService(),
    isOnline: createStore(true),
    isForeground: createStore(true),
    pushGateway: createFakePushGateway(),
    openSocket,
    sockets,
    playedHaptics,
    playHaptic: effect => playedHaptics.push(effect),
    hideSplashScreen() {},
    MapView: () => null,
    WebPage: () => null,
    DatePicker: () => null,
    TimePicker: () => null,
  };
  return { ...services, ...(overrides as Required<Overrides>) };
}
