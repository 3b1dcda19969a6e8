import { canShareWalks } from '../account/canShareWalks';
import type { Profile } from '../api/generated';
import type { FinishedState } from './types';

/** Returns whether Save publishes the walk: the walker's choice, or else the profile's default. */
export function shouldShareWalk(
  { walk, finishReason, shareChoice }: FinishedState,
  profile: Profile | null,
): boolean {
  const hasPolyline = walk.track.some(segment => segment.polylines.length > 0);
  // A walk that was left recording can show where the user went afterwards.
  const isSharedByDefault = finishReason === 'user';
  return (
    canShareWalks(profile) && hasPolyline && (shareChoice ?? isSharedByDefault)
  );
}
