import type {
  LocationAccess,
  PermissionService,
  SettingsPage,
} from '../../src/services/permissions';
import { createObjectStore, type ObjectStore } from './createObjectStore';

/** `denied` can still show a prompt; `blocked` cannot. */
export type Access = 'granted' | 'denied' | 'blocked';

/** Each `...Answer` is the access that results from the system prompt. */
export interface PermissionState {
  locationAccess: LocationAccess;
  locationAnswer: LocationAccess;
  backgroundAccess: Access;
  backgroundAnswer: Access;
  notificationAccess: Access;
  notificationAnswer: Access;
  shownPrompts: ('location' | 'background' | 'notifications')[];
  openedSettings: SettingsPage[];
}

export type FakePermissionService = PermissionService &
  ObjectStore<PermissionState>;

/** The state of a new installation: nothing is granted or asked yet. */
export const FRESH_INSTALL_PERMISSIONS: Partial<PermissionState> = {
  locationAccess: 'denied',
  backgroundAccess: 'denied',
  notificationAccess: 'denied',
};

/** Everything is granted, and each prompt is accepted, unless `overrides` differs. */
export function createFakePermissionService(
  overrides: Partial<PermissionState> = {},
): FakePermissionService {
  const store = createObjectStore<PermissionState>({
    locationAccess: 'granted',
    locationAnswer: 'granted',
    backgroundAccess: 'granted',
    backgroundAnswer: 'granted',
    notificationAccess: 'granted',
    notificationAnswer: 'granted',
    shownPrompts: [],
    openedSettings: [],
    ...overrides,
  });
  const { getState, updateState } = store;

  function showPrompt(
    prompt: PermissionState['shownPrompts'][number],
    result: Partial<PermissionState>,
  ): void {
    updateState({
      ...result,
      shownPrompts: [...getState().shownPrompts, prompt],
    });
  }

  return {
    ...store,
    checkLocationAccess: async () => getState().locationAccess,
    async requestLocationAccess() {
      const { locationAccess, locationAnswer } = getState();
      if (locationAccess === 'denied' || locationAccess === 'approximate') {
        showPrompt('location', { locationAccess: locationAnswer });
      }
      return getState().locationAccess;
    },
    canRequestBackgroundLocation: async () =>
      getState().backgroundAccess !== 'granted',
    async requestBackgroundLocation() {
      const { backgroundAccess, backgroundAnswer } = getState();
      if (backgroundAccess === 'denied') {
        showPrompt('background', { backgroundAccess: backgroundAnswer });
      }
    },
    checkNotificationAccess: async () =>
      getState().notificationAccess === 'granted',
    async requestNotificationAccess() {
      const { notificationAccess, notificationAnswer } = getState();
      if (notificationAccess === 'denied') {
        showPrompt('notifications', { notificationAccess: notificationAnswer });
      }
      return getState().notificationAccess === 'granted';
    },
    async openSettings(page) {
      updateState({ openedSettings: [...getState().openedSettings, page] });
    },
  };
}
