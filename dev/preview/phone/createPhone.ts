import { clear } from 'idb-keyval';
import type { Services } from '../../../src/services';
import { createStore, type Store } from '../../../src/utils/store';
import {
  createFakeNotificationService,
  createFakePermissionService,
  createFakeSpeechService,
  FRESH_INSTALL_PERMISSIONS,
  type FakeNotificationService,
  type FakePermissionService,
  type FakeSpeechService,
  type PermissionState,
} from '../../standIns';
import {
  createObjectStore,
  type ObjectStore,
} from '../../standIns/createObjectStore';
import type { FakeLinkService } from '../../standIns/fakeLinkService';
import { PreviewMap } from '../map/PreviewMap';
import { PreviewDatePicker, PreviewTimePicker } from '../views/PreviewPickers';
import { PreviewWebPage } from '../views/PreviewWebPage';
import { browserFiles } from './browserFiles';
import { createBrowserLinks } from './browserLinks';
import {
  browserStorage,
  browserTokenStorage,
  hasPendingWrites,
} from './browserStorage';
import {
  createDevClock,
  INITIAL_CLOCK_LAG_MS,
  type DevClock,
} from './devClock';
import { createLocationReplay, type LocationReplay } from './locationReplay';
import { createNetworkServices } from './network';
import { DEFAULT_PHONE_SETTINGS, type PhoneSettings } from './phoneSettings';
import { persistStore } from './storedState';

/** The app's services, and the controls over them that the panel and tests use. */
export interface Phone {
  services: Services;
  settings: ObjectStore<PhoneSettings>;
  clock: DevClock;
  links: FakeLinkService;
  location: LocationReplay;
  permissions: FakePermissionService;
  notifications: FakeNotificationService;
  speech: FakeSpeechService;
  isForeground: Store<boolean>;
  /** Acts as a visit to the system settings: the app leaves the foreground and returns. */
  changePermissions(changes: Partial<PermissionState>): Promise<void>;
  /** Deletes the app's data, permissions and notifications, then restarts it. */
  reinstallApp(): Promise<void>;
}

/** The clock stops while the page is closed, which restores the lag that replay consumed. */
function restoreClock(): DevClock {
  const clock = createDevClock();
  persistStore('clock', clock);
  const maxLagMs = Math.max(clock.getState().lagMs, INITIAL_CLOCK_LAG_MS);
  clock.advanceToTime(Date.now() - maxLagMs);
  clock.setStopped(false);
  window.addEventListener('pagehide', event => {
    if (!event.persisted) {
      clock.setStopped(true);
    }
  });
  return clock;
}

async function reinstallApp(): Promise<void> {
  await clear();
  await browserTokenStorage.clearSecret();
  ['notifications', 'permissions', 'settings'].forEach(key =>
    localStorage.removeItem(key),
  );
  window.parent.location.reload();
}

export function createPhone(): Phone {
  const settings = createObjectStore(DEFAULT_PHONE_SETTINGS);
  const permissions = createFakePermissionService(FRESH_INSTALL_PERMISSIONS);
  const notifications = createFakeNotificationService();
  persistStore('settings', settings);
  persistStore('permissions', permissions);
  persistStore('notifications', notifications);
  // The foreground service ends with the app's process.
  notifications.updateState({ walkNotification: null });

  const clock = restoreClock();
  const location = createLocationReplay({
    clock,
    settings,
    // Replay must not outpace storage, or a restart would lose more than on a phone.
    canFastForward: () =>
      notifications.getState().walkNotification?.isPaused === false &&
      !hasPendingWrites(),
  });
  const standIns = {
    clock,
    links: createBrowserLinks(),
    location,
    permissions,
    notifications,
    speech: createFakeSpeechService(),
    isForeground: createStore(true),
  };

  return {
    ...standIns,
    settings,
    async changePermissions(changes) {
      standIns.isForeground.setState(false);
      permissions.updateState(changes);
      // React must render the background state to observe the return.
      await new Promise(requestAnimationFrame);
      standIns.isForeground.setState(true);
    },
    reinstallApp,
    services: {
      ...standIns,
      ...createNetworkServices(settings),
      platform: 'android',
      storage: browserStorage,
      tokenStorage: browserTokenStorage,
      files: browserFiles,
      playHaptic() {},
      hideSplashScreen() {},
      MapView: PreviewMap,
      WebPage: PreviewWebPage,
      DatePicker: PreviewDatePicker,
      TimePicker: PreviewTimePicker,
    },
  };
}
