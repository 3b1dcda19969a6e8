import type { Group, StreetClaim } from '../api/generated';

export type StreetCounts = Pick<
  Group,
  'street_count' | 'completed_street_count'
>;

export function isFinished(counts: StreetCounts): boolean {
  return (
    counts.street_count > 0 &&
    counts.completed_street_count === counts.street_count
  );
}

/** Returns the completed part of the length, from 0 to 1. */
export function getCompletedFraction(group: Group): number {
  return group.completed_length_m / Math.max(1, group.length_m);
}

/** A stored copy can hold claims that have since expired. */
export function listCurrentClaims(group: Group, nowMs: number): StreetClaim[] {
  return group.own_claims.filter(claim => Date.parse(claim.expires_at) > nowMs);
}
