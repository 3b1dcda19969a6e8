import type { WalkHistory } from '../walks/types';
import type { Recorder } from '../recording/types';
import type { SavedWalk } from '../types/walk';

export type MarkerEditor = Pick<Recorder, 'updateMarker' | 'removeMarker'>;

/** Edits the markers of a saved walk through the interface that the recorder offers. */
export function createMarkerEditor(
  walkHistory: WalkHistory,
  { localId, markers }: SavedWalk,
): MarkerEditor {
  return {
    updateMarker: (markerId, changes) =>
      walkHistory.editWalk(localId, {
        markers: markers.map(marker =>
          marker.id === markerId ? { ...marker, ...changes } : marker,
        ),
      }),
    removeMarker: markerId =>
      walkHistory.editWalk(localId, {
        markers: markers.filter(marker => marker.id !== markerId),
      }),
  };
}
