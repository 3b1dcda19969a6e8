import type { ObjectStore } from '../../standIns/createObjectStore';
import type { NotificationState, PermissionState } from '../../standIns';
import type { ClockState } from './devClock';
import type { PhoneSettings } from './phoneSettings';

/** The phone's own state by localStorage key. It outlives a restart of the app. */
export interface StoredState {
  clock: ClockState;
  notifications: NotificationState;
  permissions: PermissionState;
  settings: PhoneSettings;
}

/** Merges the state under `key` into `store`, then saves each change. */
export function persistStore<Key extends keyof StoredState>(
  key: Key,
  store: ObjectStore<StoredState[Key]>,
): void {
  store.updateState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(() =>
    localStorage.setItem(key, JSON.stringify(store.getState())),
  );
}
