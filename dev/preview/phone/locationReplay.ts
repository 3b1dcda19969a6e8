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

const DEFAULT_FIX_INTERVAL_MS = 1000;
const WEAK_ACCURACY_M = 40;

export interface Track {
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
  isWalkPaused(): boolean;
}

/**
 * Replays a track while location is watched. The clock advances by the true
 * interval before each fix, so speeds and moving time are independent of the
 * replay speed. Replay slows to real time instead of passing the present.
 */
export function createLocationReplay({
  clock,
  settings,
  isWalkPaused,
}: LocationReplayOptions): LocationReplay {
  const location = createFakeLocationService();
  const track = createStore<Track>({
    fileName: null,
    fixes: createSampleTrack(settings.getState().sampleTrackId),
  });
  track.subscribe(() => settings.updateState({ nextFixIndex: 0 }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** After the last fix, the walker stands still. */
  function emitNextFix(): void {
    const { nextFixIndex, gpsSignal } = settings.getState();
    const { fixes } = track.getState();
    const fix = fixes[nextFixIndex] ?? { ...fixes.at(-1), speedMps: 0 };
    settings.updateState({ nextFixIndex: nextFixIndex + 1 });
    if (gpsSignal !== 'none') {
      location.emitFix({
        ...fix,
        timeMs: clock.getTimeMs(),
        accuracyM: gpsSignal === 'weak' ? WEAK_ACCURACY_M : fix.accuracyM,
      });
    }
  }

  function scheduleNextFix(): void {
    const { nextFixIndex, replaySpeed } = settings.getState();
    if (replaySpeed === 'manual') {
      clock.setStopped(true);
      return;
    }
    const { fixes } = track.getState();
    const isWithinTrack = nextFixIndex > 0 && nextFixIndex < fixes.length;
    const intervalMs = isWithinTrack
      ? fixes[nextFixIndex].timeMs - fixes[nextFixIndex - 1].timeMs
      : DEFAULT_FIX_INTERVAL_MS;
    const speed = isWithinTrack && !isWalkPaused() ? replaySpeed : 1;
    const dueTimeMs = clock.getTimeMs() + intervalMs;

    timer = setTimeout(
      () => {
        clock.advanceToTime(dueTimeMs);
        emitNextFix();
        if (location.isWatching()) {
          scheduleNextFix();
        }
      },
      Math.max(intervalMs / speed, dueTimeMs - Date.now()),
    );
  }

  const watchLocation: LocationService['watchLocation'] = listener => {
    const unsubscribe = location.watchLocation(listener);
    scheduleNextFix();
    return () => {
      unsubscribe();
      clearTimeout(timer);
      clock.setStopped(false);
      settings.updateState({ nextFixIndex: 0 });
    };
  };

  return { ...location, watchLocation, track };
}
