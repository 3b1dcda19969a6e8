import type { WalkHistory } from '../offline/types';
import type { Coordinate } from '../types/geo';
import { decodeDisplayPaths } from './walkShapes';

/** Returns no paths for an unreadable track, in which case callers keep the outline. */
export async function readDisplayPaths(
  walkHistory: WalkHistory,
  localId: string,
): Promise<Coordinate[][]> {
  try {
    return decodeDisplayPaths(await walkHistory.readSegments(localId));
  } catch (error) {
    console.warn(`Failed to read the track of walk ${localId}`, error);
    return [];
  }
}
