import type { Clock } from '../../../src/services/clock';
import {
  createObjectStore,
  type ObjectStore,
} from '../../standIns/createObjectStore';

/** How far in the past a new phone's clock starts. Fast replay consumes this lag. */
export const INITIAL_CLOCK_LAG_MS = 8 * 3_600_000;

export interface ClockState {
  /** Real time minus the clock's time, while the clock runs. */
  lagMs: number;
  stoppedAtMs: number | null;
}

export interface DevClock extends Clock, ObjectStore<ClockState> {
  /** Does nothing when `timeMs` has passed: the clock never moves backwards. */
  advanceToTime(timeMs: number): void;
  setStopped(isStopped: boolean): void;
}

export function createDevClock(): DevClock {
  const store = createObjectStore<ClockState>({
    lagMs: INITIAL_CLOCK_LAG_MS,
    stoppedAtMs: null,
  });

  function getTimeMs(): number {
    const { lagMs, stoppedAtMs } = store.getState();
    return stoppedAtMs ?? Date.now() - lagMs;
  }

  function setTime(timeMs: number, isStopped: boolean): void {
    store.updateState({
      lagMs: Date.now() - timeMs,
      stoppedAtMs: isStopped ? timeMs : null,
    });
  }

  return {
    ...store,
    getTimeMs,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    advanceToTime(timeMs) {
      if (timeMs > getTimeMs()) {
        setTime(timeMs, store.getState().stoppedAtMs !== null);
      }
    },
    setStopped: isStopped => setTime(getTimeMs(), isStopped),
  };
}
