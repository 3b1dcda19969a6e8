import type { Walk, WalkChanges } from '../../src/api/generated';
import { scoreWalks } from '../../src/domain/scoring';
import { ChangeLog } from './ChangeLog';
import { createError } from './errors';

/** One user's walks and tombstones. */
export class WalkTable {
  private readonly log = new ChangeLog<Walk>();

  listWalks(): Walk[] {
    return this.log.listItems();
  }

  /** Returns undefined for a walk that was never uploaded, and throws for a deleted one. */
  findWalk(localId: string): Walk | undefined {
    const walk = this.log.findItem(localId);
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
    this.log.writeItem(walk.local_id, walk);
    this.rescoreWalks();
  }

  deleteWalk(localId: string): void {
    this.log.writeItem(localId, null);
    this.rescoreWalks();
  }

  listChanges(cursor: number): WalkChanges {
    const page = this.log.listChanges(cursor);
    return {
      walks: page.items,
      deleted_local_ids: page.deletedIds,
      next_cursor: page.nextCursor,
      has_more: page.remainingCount > 0,
      remaining_count: page.remainingCount,
    };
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
        this.log.writeItem(walk.local_id, {
          ...walk,
          points,
          qualifying: isQualifying,
          has_daily_bonus: hasDailyBonus,
        });
      }
    }
  }
}
