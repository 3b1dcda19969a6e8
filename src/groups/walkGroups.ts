import type { Group } from '../api/generated';
import {
  calculateBounds,
  doBoundsIntersect,
  getBoundsCenter,
} from '../domain/geometry';
import { containsCoordinate } from '../domain/mapLayout';
import { decodePolyline } from '../domain/polyline';
import { downsamplePaths } from '../domain/track';
import type { FinishedState } from '../recording/types';
import type { Bounds, Coordinate } from '../types/geo';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { isInsideBoundary } from './area';
import { getPhase } from './dates';

const MAX_TESTED_POINT_COUNT = 600;

const getOutline = memoizeByIdentity((group: Group) => {
  const boundary = decodePolyline(group.boundary_polyline);
  return { boundary, bounds: calculateBounds(boundary) };
});

function containsPoint(group: Group, point: Coordinate): boolean {
  const { boundary, bounds } = getOutline(group);
  return containsCoordinate(bounds, point) && isInsideBoundary(boundary, point);
}

export function filterActiveGroups(
  groups: readonly Group[],
  date: string,
): Group[] {
  return groups.filter(group => getPhase(group, date) === 'active');
}

/** Returns the `groups` whose area `paths` enter. */
export function filterEnteredGroups(
  groups: readonly Group[],
  paths: Coordinate[][],
): Group[] {
  const points = downsamplePaths(paths, MAX_TESTED_POINT_COUNT).flat();
  return groups.filter(group =>
    points.some(point => containsPoint(group, point)),
  );
}

/** Returns the group at the centre of `viewport`, or else one that is in view. */
export function findVisibleGroup(
  groups: readonly Group[],
  viewport: Bounds,
): Group | undefined {
  return (
    groups.find(group => containsPoint(group, getBoundsCenter(viewport))) ??
    groups.find(group => doBoundsIntersect(getOutline(group).bounds, viewport))
  );
}

/** Returns the walker's choice, or else whether they finished the walk themselves. */
export function shouldCountForGroups({
  finishReason,
  groupChoice,
}: Pick<FinishedState, 'finishReason' | 'groupChoice'>): boolean {
  return groupChoice ?? finishReason === 'user';
}
