/**
 * - `denied`: not granted, and the system may still show a prompt.
 * - `blocked`: only the system settings can grant it.
 * - `servicesOff`: the phone's global location switch is off.
 */
export type LocationAccess =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export type NotificationChannel = 'walk' | 'reminders' | 'community';

export type SettingsPage =
  'app' | 'notifications' | 'location' | 'battery' | 'speech';

export interface PermissionService {
  checkLocationAccess(): Promise<LocationAccess>;
  /** Prompts for precise "while using" access. */
  requestLocationAccess(): Promise<LocationAccess>;
  /** True on Android 10 and later while background access is not granted. */
  canRequestBackgroundLocation(): Promise<boolean>;
  requestBackgroundLocation(): Promise<void>;
  /** Returns whether both the app and `channel` may show notifications. */
  checkNotificationAccess(channel: NotificationChannel): Promise<boolean>;
  /** Prompts where the system allows it, then checks as `checkNotificationAccess`. */
  requestNotificationAccess(channel: NotificationChannel): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
}
