import type {
  Event,
  EventDetail,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import type { PhoneState } from './phoneState';

// Importing Notifee's enums would load the library before its native module exists.
const EVENT_TYPES = { press: 1, actionPress: 2, delivered: 3 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const WEEKLY_FREQUENCY = 2;

const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';

interface Bridge {
  emitEvent(name: string, payload: unknown): void;
  runHeadlessTask(name: string, payload: unknown): Promise<void>;
}

type ValidatedNotification = Notification & { id: string };

/** iOS matches only the weekday and wall time of a weekly trigger. */
function getFirstWeeklyTimeMs(timestamp: number) {
  let date = new Date(timestamp);
  while (addWeeks(date, -1).getTime() > Date.now()) {
    date = addWeeks(date, -1);
  }
  return date.getTime();
}

/** Replaces only Notifee's native module, so that its JavaScript validates every call. */
export function createFakeNotifeeModule(state: PhoneState, bridge: Bridge) {
  const isAndroid = state.platform === 'android';
  const channelIds = new Set<string>();
  const displayed = new Map<string, ValidatedNotification>();
  const triggers = new Map<
    string,
    TimestampTrigger & { notification: ValidatedNotification }
  >();
  const deliveryTimes: string[] = [];
  let iosCategories: {
    id: string;
    actions: { id: string; title: string }[];
  }[] = [];
  let serviceNotificationId: string | null = null;
  let initialNotification: EventDetail | null = null;

  async function sendEvent(event: Event) {
    if (state.appState !== 'background') {
      bridge.emitEvent(EVENT_NAME, event);
    } else if (isAndroid) {
      await bridge.runHeadlessTask(EVENT_NAME, event);
    } else {
      bridge.emitEvent(`${EVENT_NAME}-background`, event);
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  function assertAuthorized() {
    if (!isAndroid && !state.hasNotificationPermission) {
      throw new Error('notifications are not authorized');
    }
  }

  function showNotification(notification: ValidatedNotification) {
    const channelId = notification.android?.channelId ?? '';
    const isChannelOpen =
      channelIds.has(channelId) && !state.blockedChannelIds.includes(channelId);
    if (state.hasNotificationPermission && (!isAndroid || isChannelOpen)) {
      displayed.set(notification.id, notification);
    }
  }

  function stopService() {
    displayed.delete(serviceNotificationId ?? '');
    serviceNotificationId = null;
  }

  function startService(notification: ValidatedNotification) {
    if (state.appState === 'background' || state.location !== 'precise') {
      throw new Error('a location service requires a visible, permitted app');
    }
    serviceNotificationId = notification.id;
    void bridge
      .runHeadlessTask(SERVICE_TASK_NAME, { notification })
      .then(stopService);
  }

  function listActions({ android, ios }: Notification) {
    return isAndroid
      ? android?.actions?.map(({ title, pressAction }) => ({
          title,
          ...pressAction,
        }))
      : iosCategories.find(({ id }) => id === ios?.categoryId)?.actions;
  }

  function buildPressDetail(title: string, actionTitle?: string): EventDetail {
    const notification = [...displayed.values()].find(
      candidate => candidate.title === title,
    );
    const pressAction = actionTitle
      ? notification &&
        listActions(notification)?.find(action => action.title === actionTitle)
      : { id: 'default' };
    if (!notification || !pressAction) {
      throw new Error(
        `no notification has title "${title}" and action "${actionTitle}"`,
      );
    }
    return { notification, pressAction };
  }

  function findDueTrigger(endMs: number) {
    return [...triggers.values()]
      .sort((first, second) => first.timestamp - second.timestamp)
      .find(trigger => trigger.timestamp <= endMs);
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    openBatteryOptimizationSettings: jest.fn(),
    createChannel: async ({ id }: { id: string }) => channelIds.add(id),
    isChannelBlocked: async (id: string) =>
      state.blockedChannelIds.includes(id),
    getNotificationSettings: async () => ({
      android: { alarm: Number(state.canScheduleExactAlarms) },
    }),
    getInitialNotification: async () => initialNotification,
    getTriggerNotificationIds: async () => [...triggers.keys()],
    stopForegroundService: async () => stopService(),
    async setNotificationCategories(categories: typeof iosCategories) {
      iosCategories = categories;
    },
    async displayNotification(notification: ValidatedNotification) {
      assertAuthorized();
      if (
        isAndroid &&
        notification.android?.asForegroundService &&
        !serviceNotificationId
      ) {
        startService(notification);
      }
      showNotification(notification);
    },
    async createTriggerNotification(
      notification: ValidatedNotification,
      trigger: TimestampTrigger,
    ) {
      assertAuthorized();
      const isExact = EXACT_ALARM_TYPES.includes(
        trigger.alarmManager?.type ?? -1,
      );
      if (isAndroid && isExact && !state.canScheduleExactAlarms) {
        return;
      }
      const timestamp =
        !isAndroid && trigger.repeatFrequency === WEEKLY_FREQUENCY
          ? getFirstWeeklyTimeMs(trigger.timestamp)
          : trigger.timestamp;
      triggers.set(notification.id, { ...trigger, timestamp, notification });
    },
    /** `type` is 0 for all, 1 for displayed and 2 for triggers. */
    async cancelAllNotificationsWithIds(ids: string[], type: number) {
      const collections = [[displayed, triggers], [displayed], [triggers]][
        type
      ];
      collections.forEach(collection =>
        ids.forEach(id => collection.delete(id)),
      );
    },
    cancelNotification: (id: string): Promise<void> =>
      nativeModule.cancelAllNotificationsWithIds([id], 0),
    cancelDisplayedNotification: (id: string): Promise<void> =>
      nativeModule.cancelAllNotificationsWithIds([id], 1),
    cancelTriggerNotificationsWithIds: (ids: string[]): Promise<void> =>
      nativeModule.cancelAllNotificationsWithIds(ids, 2),
  };

  return {
    nativeModule,
    /** The times at which triggers fired, in ISO 8601. */
    deliveryTimes,
    stopService,
    getDisplayed: () => [...displayed.values()],
    getTriggers: () => [...triggers.values()],
    isServiceRunning: () => serviceNotificationId !== null,
    pressNotification: (title: string, actionTitle?: string) =>
      sendEvent({
        type: actionTitle ? EVENT_TYPES.actionPress : EVENT_TYPES.press,
        detail: buildPressDetail(title, actionTitle),
      }),
    /** Records a press that launches the app on Android. */
    setInitialPress(title: string, actionTitle?: string) {
      initialNotification = buildPressDetail(title, actionTitle);
    },
    /** Moves the clock to `time` and fires the triggers on the way, but no JavaScript timer. */
    async fireTriggersUntil(time: string | number) {
      const endMs = new Date(time).getTime();
      for (
        let trigger = findDueTrigger(endMs);
        trigger;
        trigger = findDueTrigger(endMs)
      ) {
        const { notification, timestamp } = trigger;
        jest.setSystemTime(timestamp);
        if (trigger.repeatFrequency === WEEKLY_FREQUENCY) {
          const nextDate = isAndroid
            ? addHours(timestamp, 168)
            : addWeeks(timestamp, 1);
          trigger.timestamp = nextDate.getTime();
        } else {
          triggers.delete(notification.id);
        }
        deliveryTimes.push(new Date(timestamp).toISOString());
        showNotification(notification);
        await sendEvent({
          type: EVENT_TYPES.delivered,
          detail: { notification },
        });
      }
      jest.setSystemTime(endMs);
    },
  };
}
