import { v4 as createUuid } from 'uuid';
import { MAX_MARKER_COUNT, MAX_MARKER_TEXT_LENGTH } from '../config/limits';
import type { PrayerMarker } from '../types/walk';
import { sanitizeText } from '../utils/sanitizeText';
import type { MarkerChanges, Recorder } from './types';
import type { WalkRecording } from './WalkRecording';

interface MarkerCommandOptions {
  getRecording(): WalkRecording | null;
  storeMarkers(markers: PrayerMarker[]): Promise<void>;
}

type MarkerCommands = Pick<
  Recorder,
  'addMarker' | 'updateMarker' | 'removeMarker'
>;

function applyMarkerChanges(
  marker: PrayerMarker,
  changes: MarkerChanges,
): PrayerMarker {
  const nextMarker = { ...marker, ...changes };
  return {
    ...nextMarker,
    text: sanitizeText(nextMarker.text, MAX_MARKER_TEXT_LENGTH),
  };
}

export function createMarkerCommands({
  getRecording,
  storeMarkers,
}: MarkerCommandOptions): MarkerCommands {
  function getMarkers(): PrayerMarker[] {
    return getRecording()?.getHeader().markers ?? [];
  }

  return {
    async addMarker() {
      const recording = getRecording();
      if (!recording?.isInProgress()) {
        return null;
      }
      const position = recording.getCurrentPosition();
      const markers = getMarkers();
      if (!position || markers.length >= MAX_MARKER_COUNT) {
        return null;
      }
      const marker = {
        id: createUuid(),
        ...position,
        createdAtMs: recording.getTimeMs(),
        text: null,
        isAnswered: false,
      };
      await storeMarkers([...markers, marker]);
      return marker;
    },

    updateMarker: (markerId, changes) =>
      storeMarkers(
        getMarkers().map(marker =>
          marker.id === markerId ? applyMarkerChanges(marker, changes) : marker,
        ),
      ),

    removeMarker: markerId =>
      storeMarkers(getMarkers().filter(marker => marker.id !== markerId)),
  };
}
