import pLimit from 'p-limit';
import { i18n } from '../locales/i18n';
import type { Preferences } from '../preferences/preferences';
import type { Services } from '../services';
import type { WalkNotification } from '../services/notifications';
import { formatDistance } from '../utils/format';
import { logError } from '../utils/logError';
import type { ReadableStore } from '../utils/store';
import {
  isRecordingState,
  type RecorderState,
  type RecordingState,
} from './types';
import { getLongPauseTimeMs } from './walkAlerts';

const MIN_UPDATE_INTERVAL_MS = 5000;
/** For each changed text, Android posts the notification again with 3 new PendingIntents. */
const DISTANCE_INTERVAL_MS = 60_000;

interface WalkNotificationOptions {
  recorder: ReadableStore<RecorderState>;
  services: Pick<Services, 'clock' | 'notifications' | 'isForeground'>;
  preferences: ReadableStore<Pick<Preferences, 'distanceUnit'>>;
}

/** Mirrors the recorder in the ongoing notification. Call before `restoreWalk`. */
export function connectWalkNotification({
  recorder,
  services: { clock, notifications, isForeground },
  preferences,
}: WalkNotificationOptions): void {
  // An update that ran after `hideWalkNotification` would restart the foreground service.
  const limitConcurrency = pLimit(1);
  let previousStatus: RecorderState['status'] = 'idle';
  let shownNotification: WalkNotification | null = null;
  let updateTimeMs = 0;
  let distanceSample: { distanceM: number; timeMs: number } | null = null;

  /** A failure is only logged, because the walk is recorded without notifications too. */
  function enqueueCall(callService: () => Promise<void>): void {
    limitConcurrency(callService).catch(error =>
      logError('Walk notification call failed', error),
    );
  }

  function sampleDistanceM({ distanceM }: RecordingState): number {
    const timeMs = clock.getTimeMs();
    if (
      !distanceSample ||
      Math.abs(timeMs - distanceSample.timeMs) >= DISTANCE_INTERVAL_MS
    ) {
      distanceSample = { distanceM, timeMs };
    }
    return distanceSample.distanceM;
  }

  function formatBody(state: RecordingState): string {
    if (getLongPauseTimeMs(state) <= clock.getTimeMs()) {
      return i18n.t('notifications.alerts.longPause.body');
    }
    if (state.locationError) {
      return i18n.t('notifications.walk.locationOff');
    }
    return i18n.t(`notifications.walk.${state.status}`, {
      distance: formatDistance(
        sampleDistanceM(state),
        preferences.getState().distanceUnit,
      ),
    });
  }

  function updateNotification(): void {
    const state = recorder.getState();
    if (!isRecordingState(state)) {
      return;
    }
    // The first call starts the foreground service.
    const canStartService =
      isForeground.getState() &&
      state.isWatchingLocation &&
      state.locationError !== 'permissionDenied';
    if (!shownNotification && !canStartService) {
      return;
    }
    updateTimeMs = clock.getTimeMs();
    const notification = {
      title: i18n.t('notifications.walk.title'),
      body: formatBody(state),
      isPaused: state.status === 'paused',
    };
    if (notification.body === shownNotification?.body) {
      return;
    }
    const previousNotification = shownNotification;
    shownNotification = notification;
    enqueueCall(async () => {
      try {
        await notifications.showWalkNotification(notification);
      } catch (error) {
        if (shownNotification === notification) {
          shownNotification = previousNotification;
        }
        throw error;
      }
    });
  }

  function handleStatusChange(state: RecorderState): void {
    distanceSample = null;
    if (isRecordingState(state)) {
      updateNotification();
    } else {
      shownNotification = null;
      updateTimeMs = 0;
      enqueueCall(() => notifications.hideWalkNotification());
    }
  }

  recorder.subscribe(() => {
    const state = recorder.getState();
    if (state.status !== previousStatus) {
      previousStatus = state.status;
      handleStatusChange(state);
    } else if (
      // No fix follows a location error, so its update cannot wait for one.
      (isRecordingState(state) && state.locationError) ||
      Math.abs(clock.getTimeMs() - updateTimeMs) >= MIN_UPDATE_INTERVAL_MS
    ) {
      updateNotification();
    }
  });
  preferences.subscribe(updateNotification);
  isForeground.subscribe(updateNotification);
}
