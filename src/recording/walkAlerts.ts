import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { calculateDistanceM } from '../domain/geometry';
import { i18n } from '../locales/i18n';
import type { Services } from '../services';
import type { NotificationContent, WalkAlert } from '../services/notifications';
import type { Coordinate } from '../types/geo';
import { logError } from '../utils/logError';
import type { ReadableStore } from '../utils/store';
import { STOP_RADIUS_M } from './findStopTimeMs';
import type { RecorderState, RecordingState } from './types';

const LONG_PAUSE_MS = 2 * millisecondsInHour;
const LONG_STOP_MS = 20 * millisecondsInMinute;
/** The alert's time is rounded up to this, which limits how often it is scheduled. */
const LONG_STOP_PRECISION_MS = millisecondsInMinute;
const MIN_PAUSED_WALKING_M = 200;

interface WalkAlertOptions {
  recorder: ReadableStore<RecorderState>;
  services: Pick<Services, 'clock' | 'notifications'>;
}

/** Returns Infinity unless the walk is paused. */
export function getLongPauseTimeMs({ pausedAtMs }: RecordingState): number {
  return (pausedAtMs ?? Infinity) + LONG_PAUSE_MS;
}

export function isWalkingWhilePaused(state: RecordingState): boolean {
  return state.pausedDistanceM >= MIN_PAUSED_WALKING_M;
}

function getContent(alert: WalkAlert): NotificationContent {
  return i18n.t(`notifications.alerts.${alert}`, { returnObjects: true });
}

/** A failure is only logged, because the walk is recorded without notifications too. */
function logFailure(error: unknown): void {
  logError('Walk alert call failed', error);
}

/**
 * Asks about a forgotten Finish or Resume. The system delivers the timed alerts,
 * so they need neither a fix nor a running process. Call before `restoreWalk`.
 */
export function connectWalkAlerts({
  recorder,
  services: { clock, notifications },
}: WalkAlertOptions): void {
  let previousStatus: RecorderState['status'] = 'idle';
  let stopCenter: Coordinate | undefined;
  let longStopTimeMs: number | null = null;
  let hasOfferedResume = false;

  function scheduleAlert(alert: WalkAlert, timeMs: number): void {
    notifications
      .scheduleWalkAlert(alert, timeMs, getContent(alert))
      .catch(logFailure);
  }

  function cancelAlerts(...alerts: WalkAlert[]): void {
    for (const alert of alerts) {
      notifications.cancelWalkAlert(alert).catch(logFailure);
    }
  }

  function postponeLongStopAlert(): void {
    const timeMs =
      LONG_STOP_PRECISION_MS *
      Math.ceil((clock.getTimeMs() + LONG_STOP_MS) / LONG_STOP_PRECISION_MS);
    if (timeMs !== longStopTimeMs) {
      longStopTimeMs = timeMs;
      scheduleAlert('longStop', timeMs);
    }
  }

  /** Reads the track, not the position, so that neither GPS drift nor a ride counts. */
  function detectWalking({ trackLines }: RecordingState): void {
    const lastPoint = trackLines.at(-1)?.coordinates.at(-1);
    if (!lastPoint) {
      return;
    }
    stopCenter ??= lastPoint;
    if (calculateDistanceM(stopCenter, lastPoint) > STOP_RADIUS_M) {
      stopCenter = lastPoint;
      postponeLongStopAlert();
    }
  }

  function offerResume(state: RecordingState): void {
    if (!hasOfferedResume && isWalkingWhilePaused(state)) {
      hasOfferedResume = true;
      notifications
        .showWalkAlert('pausedWalking', getContent('pausedWalking'))
        .catch(logFailure);
    }
  }

  function handlePause(state: RecordingState): void {
    // On Android, delivering an alert after a kill launches the process, which must not remove it.
    if (!state.wasRestored) {
      cancelAlerts('longStop');
    }
    if (getLongPauseTimeMs(state) > clock.getTimeMs()) {
      scheduleAlert('longPause', getLongPauseTimeMs(state));
    }
  }

  function handleStatusChange(state: RecorderState): void {
    stopCenter = undefined;
    longStopTimeMs = null;
    hasOfferedResume = false;
    if (state.status === 'active') {
      cancelAlerts('longPause', 'pausedWalking');
      postponeLongStopAlert();
    } else if (state.status === 'paused') {
      handlePause(state);
    } else {
      cancelAlerts('longStop', 'longPause', 'pausedWalking');
    }
  }

  recorder.subscribe(() => {
    const state = recorder.getState();
    if (state.status !== previousStatus) {
      previousStatus = state.status;
      handleStatusChange(state);
    } else if (state.status === 'active') {
      detectWalking(state);
    } else if (state.status === 'paused') {
      offerResume(state);
    }
  });
}
