import notifee, {
  AndroidForegroundServiceType,
  type AndroidAction,
} from '@notifee/react-native';
import { i18n } from '../../locales/i18n';
import type {
  NotificationService,
  WalkAction,
  WalkNotification,
} from '../../services/notifications';
import type { NotificationOptions } from './buildNotification';
import { displayNotification } from './postNotification';

const WALK_NOTIFICATION_ID = 'walk';

export const WALK_ACTIONS: readonly WalkAction[] = ['pause', 'resume'];
export const FINISH_ACTION = 'finish';

function getActionTitle(action: WalkAction | typeof FINISH_ACTION): string {
  return i18n.t(`notifications.walk.${action}`);
}

/** iOS attaches actions through categories. Each category has the id of its first action. */
function registerIosCategories(): Promise<void> {
  return notifee.setNotificationCategories(
    WALK_ACTIONS.map(action => ({
      id: action,
      actions: [
        { id: action, title: getActionTitle(action) },
        {
          id: FINISH_ACTION,
          title: getActionTitle(FINISH_ACTION),
          foreground: true,
        },
      ],
    })),
  );
}

export function buildAndroidActions(action: WalkAction): AndroidAction[] {
  return [
    { title: getActionTitle(action), pressAction: { id: action } },
    {
      title: getActionTitle(FINISH_ACTION),
      pressAction: { id: FINISH_ACTION, launchActivity: 'default' },
    },
  ];
}

function buildOptions({
  isPaused,
  ...content
}: WalkNotification): NotificationOptions {
  const action: WalkAction = isPaused ? 'resume' : 'pause';
  return {
    ...content,
    id: WALK_NOTIFICATION_ID,
    channel: 'walk',
    target: 'activeWalk',
    android: {
      asForegroundService: true,
      // Must match the service's type in AndroidManifest.xml.
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: buildAndroidActions(action),
    },
    ios: {
      categoryId: action,
      // An update neither lights the screen nor shows a banner.
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true },
    },
  };
}

/** Registers the foreground service's task, so it must run at load time. Calls must not overlap. */
export function createOngoingNotification(): Pick<
  NotificationService,
  'showWalkNotification' | 'hideWalkNotification'
> {
  // Android keeps the foreground status, and JavaScript timers, until this promise resolves.
  let serviceTask = Promise.resolve();
  let resolveServiceTask: (() => void) | null = null;
  notifee.registerForegroundService(() => serviceTask);

  return {
    async showWalkNotification(notification) {
      if (resolveServiceTask === null) {
        await registerIosCategories();
        serviceTask = new Promise(resolve => {
          resolveServiceTask = resolve;
        });
      }
      await displayNotification(buildOptions(notification));
    },
    async hideWalkNotification() {
      if (resolveServiceTask !== null) {
        await notifee.stopForegroundService();
        resolveServiceTask();
        resolveServiceTask = null;
      }
      // On iOS the notification also outlives the process that showed it.
      await notifee.cancelDisplayedNotification(WALK_NOTIFICATION_ID);
    },
  };
}
