import type { Clock } from '../../src/services/clock';

/** A Wednesday morning in winter, when Dublin time equals UTC. */
const DEFAULT_START_MS = Date.parse('2027-01-06T09:00:00Z');

export interface FakeClock extends Clock {
  advanceMs(durationMs: number): void;
  advanceMinutes(minutes: number): void;
  setTimeMs(timeMs: number): void;
}

/** Advances only through its methods, which fire no timers. */
export function createFakeClock(startMs = DEFAULT_START_MS): FakeClock {
  let currentTimeMs = startMs;

  return {
    getTimeMs: () => currentTimeMs,
    getTimeZone: () => 'Europe/Dublin',
    advanceMs(durationMs) {
      currentTimeMs += durationMs;
    },
    advanceMinutes(minutes) {
      currentTimeMs += minutes * 60_000;
    },
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
  };
}
