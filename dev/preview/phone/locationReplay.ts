import type {
  LocationFix,
  LocationService,
} from '../../../src/services/location';
import { createStore, type Store } from '../../../src/utils/store';
import {
  createFakeLocationService,
  type FakeLocationService,
} from '../../standIns';
import type { ObjectStore } from '../../standIns/createObjectStore';
import type { DevClock } from './devClock';
import type { PhoneSettings } from './phoneSettings';
import { createSampleTrack } from './sampleTracks';

const TICK_INTERVAL_MS = 200;
const DEFAULT_FIX_INTERVAL_MS = 1000;
const WEAK_ACCURACY_M = 40;

interface Track {
  /** Null for a sample track. */
  fileName: string | null;
  fixes: LocationFix[];
}

export interface LocationReplay extends FakeLocationService {
  /** Each walk, and each new track, starts at the first fix. */
  track: Store<Track>;
}

interface LocationReplayOptions {
  clock: DevClock;
  settings: ObjectStore<PhoneSettings>;
  canFastForward(): boolean;
}

/**
 * Replays a track while location is watched. The clock advances by the true
 * interval before each fix, so speeds and moving time are independent of the
 * replay speed. Replay slows to real time instead of passing the present.
 */
export function createLocationReplay({
  clock,
  settings,
  canFastForward,
}: LocationReplayOptions): LocationReplay {
  const location = createFakeLocationService();
  const track = createStore<Track>({
    fileName: null,
    fixes: createSampleTrack(settings.getState().sampleTrackId),
  });
  track.subscribe(() => settings.updateState({ nextFixIndex: 0 }));
  let previousFixTimeMs = 0;

  function getNextFixTimeMs(): number {
    const { nextFixIndex } = settings.getState();
    const { fixes } = track.getState();
    const intervalMs =
      nextFixIndex > 0 && nextFixIndex < fixes.length
        ? fixes[nextFixIndex].timeMs - fixes[nextFixIndex - 1].timeMs
        : DEFAULT_FIX_INTERVAL_MS;
    return previousFixTimeMs + intervalMs;
  }

  /** After the last fix, the walker stands still. */
  function emitNextFix(): void {
    const { nextFixIndex, gpsSignal } = settings.getState();
    const { fixes } = track.getState();
    const fix = fixes[nextFixIndex] ?? { ...fixes.at(-1), speedMps: 0 };
    const timeMs = getNextFixTimeMs();
    previousFixTimeMs = timeMs;
    clock.advanceToTime(timeMs);
    settings.updateState({ nextFixIndex: nextFixIndex + 1 });
    if (gpsSignal !== 'none') {
      const accuracyM = gpsSignal === 'weak' ? WEAK_ACCURACY_M : fix.accuracyM;
      location.emitFix({ ...fix, timeMs, accuracyM });
    }
  }

  function advanceReplay(): void {
    const { nextFixIndex, replaySpeed } = settings.getState();
    if (replaySpeed === 'manual') {
      return;
    }
    const isFastForwarding =
      nextFixIndex < track.getState().fixes.length && canFastForward();
    const skippedMs = isFastForwarding
      ? (replaySpeed - 1) * TICK_INTERVAL_MS
      : 0;
    const targetTimeMs = Math.min(clock.getTimeMs() + skippedMs, Date.now());
    while (location.isWatching() && getNextFixTimeMs() <= targetTimeMs) {
      emitNextFix();
    }
    clock.advanceToTime(targetTimeMs);
  }

  const watchLocation: LocationService['watchLocation'] = listener => {
    const unsubscribe = location.watchLocation(listener);
    const timer = setInterval(advanceReplay, TICK_INTERVAL_MS);
    clock.setStopped(settings.getState().replaySpeed === 'manual');
    previousFixTimeMs = clock.getTimeMs();
    return () => {
      unsubscribe();
      clearInterval(timer);
      clock.setStopped(false);
      settings.updateState({ nextFixIndex: 0 });
    };
  };

  return { ...location, watchLocation, track };
}
