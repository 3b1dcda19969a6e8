import type { Walk, WalkChanges } from '../../src/api/generated';
import { scoreWalks } from '../../src/domain/scoring';
import { createError } from './errors';

const PAGE_SIZE = 100;

interface WalkRow {
  localId: string;
  /** Null in a tombstone. */
  walk: Walk | null;
  changeSequence: number;
}

/** One user's walks and tombstones, in the order of their latest change. */
export class WalkTable {
  private readonly rows = new Map<string, WalkRow>();
  private changeCount = 0;

  listWalks(): Walk[] {
    return [...this.rows.values()].flatMap(row => row.walk ?? []);
  }

  /** Returns undefined for a walk that was never uploaded, and throws for a deleted one. */
  findWalk(localId: string): Walk | undefined {
    const walk = this.rows.get(localId)?.walk;
    if (walk === null) {
      throw createError('walk_deleted', `walk ${localId} was deleted`);
    }
    return walk;
  }

  getWalk(localId: string): Walk {
    const walk = this.findWalk(localId);
    if (!walk) {
      throw createError('not_found', `walk ${localId} does not exist`);
    }
    return walk;
  }

  saveWalk(walk: Walk): void {
    this.writeRow(walk.local_id, walk);
    this.rescoreWalks();
  }

  deleteWalk(localId: string): void {
    this.writeRow(localId, null);
    this.rescoreWalks();
  }

  listChanges(cursor: number): WalkChanges {
    const changes = [...this.rows.values()].filter(
      row => row.changeSequence > cursor,
    );
    const page = changes.slice(0, PAGE_SIZE);
    return {
      walks: page.flatMap(row => row.walk ?? []),
      deleted_local_ids: page.filter(row => !row.walk).map(row => row.localId),
      next_cursor: String(page.at(-1)?.changeSequence ?? cursor),
      has_more: changes.length > page.length,
      remaining_count: changes.length - page.length,
    };
  }

  private writeRow(localId: string, walk: Walk | null): void {
    this.changeCount += 1;
    this.rows.delete(localId);
    this.rows.set(localId, { localId, walk, changeSequence: this.changeCount });
  }

  private rescoreWalks(): void {
    const walks = this.listWalks();
    const scores = scoreWalks(
      walks.map(walk => ({
        localId: walk.local_id,
        source: walk.source,
        localDate: walk.local_date,
        startedAtMs: Date.parse(walk.started_at),
        endedAtMs: Date.parse(walk.ended_at),
        distanceM: walk.distance_m,
        movingSeconds: walk.moving_seconds,
      })),
    );
    for (const walk of walks) {
      const { points, isQualifying, hasDailyBonus } = scores.get(
        walk.local_id,
      )!;
      if (
        points !== walk.points ||
        isQualifying !== walk.qualifying ||
        hasDailyBonus !== walk.has_daily_bonus
      ) {
        this.writeRow(walk.local_id, {
          ...walk,
          points,
          qualifying: isQualifying,
          has_daily_bonus: hasDailyBonus,
        });
      }
    }
  }
}
