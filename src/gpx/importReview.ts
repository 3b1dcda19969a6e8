import { millisecondsInDay } from 'date-fns/constants';
import type { WalkDetails } from '../types/walk';
import type { GpxFileResult, GpxRefusal, GpxWalk } from './readGpxWalks';

export interface ReadFile extends GpxFileResult {
  name: string;
}

export type ImportStatus = 'selected' | 'unselected' | 'duplicate' | 'imported';

export interface ReviewedWalk extends GpxWalk {
  status: ImportStatus;
}

export type ImportRow = { key: string } & (
  | { type: 'file'; name: string }
  | ({ type: 'walk' } & ReviewedWalk)
  | ({ type: 'refusal' } & GpxRefusal)
);

type Period = Pick<WalkDetails, 'localId' | 'startedAtMs' | 'endedAtMs'>;

/** Groups walks by UTC day. No walk lasts a day, so those that overlap start at most a day apart. */
class OverlapIndex {
  private readonly periodsByDay = new Map<number, Period[]>();

  addPeriod(period: Period): void {
    const day = Math.floor(period.startedAtMs / millisecondsInDay);
    const periods = this.periodsByDay.get(day) ?? [];
    periods.push(period);
    this.periodsByDay.set(day, periods);
  }

  findOverlap({ startedAtMs, endedAtMs }: Period): Period | undefined {
    const day = Math.floor(startedAtMs / millisecondsInDay);
    return [day - 1, day, day + 1]
      .flatMap(nearbyDay => this.periodsByDay.get(nearbyDay) ?? [])
      .find(
        other => other.startedAtMs < endedAtMs && startedAtMs < other.endedAtMs,
      );
  }
}

/**
 * Lists each file with its results. A walk that overlaps a stored or an earlier selected one is a duplicate.
 * @param choices By `localId`, whether the user has selected a walk.
 */
export function listImportRows(
  files: readonly ReadFile[],
  storedWalks: readonly Period[],
  choices: ReadonlyMap<string, boolean>,
): ImportRow[] {
  const index = new OverlapIndex();
  storedWalks.forEach(walk => index.addPeriod(walk));

  function reviewWalk({ walk, omission }: GpxWalk): ImportStatus {
    const overlap = index.findOverlap(walk);
    if (overlap) {
      return overlap.localId === walk.localId ? 'imported' : 'duplicate';
    }
    if (!(choices.get(walk.localId) ?? omission !== 'most')) {
      return 'unselected';
    }
    index.addPeriod(walk);
    return 'selected';
  }

  return files.flatMap(({ name, walks, refusals }, fileIndex): ImportRow[] => [
    { type: 'file', key: `${fileIndex}`, name },
    ...walks.map(gpxWalk => ({
      type: 'walk' as const,
      key: gpxWalk.walk.localId,
      status: reviewWalk(gpxWalk),
      ...gpxWalk,
    })),
    ...refusals.map((refusal, refusalIndex) => ({
      type: 'refusal' as const,
      key: `${fileIndex}/${refusalIndex}`,
      ...refusal,
    })),
  ]);
}
