import type { WalkHistory } from '../walks/types';
import type { Coordinate } from '../types/geo';
import { logError } from '../utils/logError';
import { decodeDisplayPaths } from './walkShapes';

/** Returns no paths for an unreadable track, in which case callers keep the outline. */
export async function readDisplayPaths(
  walkHistory: WalkHistory,
  localId: string,
): Promise<Coordinate[][]> {
  try {
    return decodeDisplayPaths(await walkHistory.readAdjustedTrack(localId));
  } catch (error) {
    logError(`Failed to read the track of walk ${localId}`, error);
    return [];
  }
}
