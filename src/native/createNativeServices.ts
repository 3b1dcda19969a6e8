import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { Services } from '../services';
import type { Clock } from '../services/clock';
import { getApiBaseUrl } from './config';
import { DatePicker } from './DatePicker';
import { createForegroundStore, createOnlineStore } from './deviceState';
import { fileService } from './files';
import { linkService } from './links';
import { createLocationService } from './location';
import { createMapView } from './map/createMapView';
import { createNotificationService } from './notifications/createNotificationService';
import { permissionService } from './permissions';
import { openSocket } from './socket';
import { speechService } from './speech';
import { createKeyValueStorage } from './storage';
import { TimePicker } from './TimePicker';
import { getIanaTimeZone } from './timeZone';
import { createTokenStorage } from './tokenStorage';
import { WebPage } from './WebPage';

const HAPTIC_TYPES = {
  start: 'impactHeavy',
  finish: 'notificationSuccess',
  marker: 'impactLight',
} as const;

/** Call once, at load time: it registers the foreground service's task and the notification handlers. */
export function createNativeServices(): Services {
  const clock: Clock = {
    getTimeMs: () => Date.now(),
    getTimeZone: getIanaTimeZone,
  };
  const storage = createKeyValueStorage();
  const isForeground = createForegroundStore();

  return {
    apiBaseUrl: getApiBaseUrl(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock,
    storage,
    tokenStorage: createTokenStorage(storage),
    files: fileService,
    links: linkService,
    location: createLocationService(),
    permissions: permissionService,
    notifications: createNotificationService(clock),
    speech: speechService,
    isOnline: createOnlineStore(),
    isForeground,
    openSocket,
    playHaptic: effect => HapticFeedback.trigger(HAPTIC_TYPES[effect]),
    hideSplashScreen() {
      void BootSplash.hide({ fade: true });
    },
    MapView: createMapView(isForeground),
    WebPage,
    DatePicker,
    TimePicker,
  };
}
