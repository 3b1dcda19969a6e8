import type { ComponentType } from 'react';
import type { ReadableStore } from '../utils/store';
import type { Clock } from './clock';
import type { FileService } from './files';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PushGateway } from './push';
import type { OpenSocket } from './socket';
import type { SpeechService } from './speech';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { DatePickerProps, TimePickerProps, WebPageProps } from './views';

export type HapticEffect = 'start' | 'finish' | 'marker';

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface Services {
  /** Absolute, without a trailing slash. */
  apiBaseUrl: string;
  platform: 'android' | 'ios';
  clock: Clock;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileService;
  links: LinkService;
  location: LocationService;
  permissions: PermissionService;
  notifications: NotificationService;
  speech: SpeechService;
  isOnline: ReadableStore<boolean>;
  isForeground: ReadableStore<boolean>;
  openSocket: OpenSocket;
  /** Defaults to the gateway over the server's WebSocket. */
  pushGateway?: PushGateway;
  playHaptic(effect: HapticEffect): void;
  hideSplashScreen(): void;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Fills its parent. */
  WebPage: ComponentType<WebPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
