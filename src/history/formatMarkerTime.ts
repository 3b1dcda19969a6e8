import { calculateMovingMs } from '../domain/track';
import { i18n } from '../locales/i18n';
import type { TrackSegment, WalkDetails } from '../types/walk';
import { formatDuration } from '../utils/format';

type TimedWalk = Pick<WalkDetails, 'startedAtMs' | 'endedAtMs'> & {
  track: readonly TrackSegment[] | null;
};

/** Says how much moving time had passed at `timeMs`. Without the track, pauses are unknown. */
export function formatMarkerTime(
  { startedAtMs, endedAtMs, track }: TimedWalk,
  timeMs: number,
): string {
  const segments = track ?? [{ startedAtMs, endedAtMs, polylines: [] }];
  // A marker stays when an adjustment leaves it outside the walk.
  const movingMs =
    calculateMovingMs(segments, Math.min(timeMs, endedAtMs)) -
    calculateMovingMs(segments, startedAtMs);
  return movingMs < 60_000
    ? i18n.t('prayer.markers.atStart')
    : i18n.t('prayer.markers.elapsed', {
        duration: formatDuration(movingMs / 1000),
      });
}
