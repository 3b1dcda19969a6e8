import { calculateWalkRange, cropTrack } from '../domain/adjustment';
import type { FinishedWalk, WalkRange } from '../types/walk';
import type { FinishedState, FinishReason, RecorderState } from './types';
import type { WalkRecording } from './WalkRecording';

/** Reuses `previousState`, because each typed character of the note publishes a state. */
function measureWalk(
  recording: WalkRecording,
  previousState: RecorderState,
): Pick<FinishedWalk, 'track' | keyof WalkRange> {
  const header = recording.getHeader();
  const previousWalk =
    previousState.status === 'finished' ? previousState.walk : null;
  if (previousWalk?.adjustment === header.adjustment) {
    return previousWalk;
  }
  const track = previousWalk?.track ?? recording.getTrack();
  // Corrupt chunks can leave nothing inside a stored adjustment.
  const adjustment =
    cropTrack(track, header.adjustment).length > 0 ? header.adjustment : null;
  return { track, ...calculateWalkRange(header, track, adjustment) };
}

export function createFinishedState(
  recording: WalkRecording,
  finishReason: FinishReason,
  previousState: RecorderState,
): FinishedState {
  const header = recording.getHeader();
  return {
    status: 'finished',
    walk: {
      ...measureWalk(recording, previousState),
      localId: recording.localId,
      source: 'recorded',
      timeZone: header.timeZone,
      localDate: header.localDate,
      focus: header.focus,
      note: header.note,
      markers: header.markers,
    },
    finishReason,
    canContinue: !header.mayBeSaved && recording.canResume(),
    hadLocationGap: header.hadLocationGap,
    wasLocationOff: header.wasLocationOff,
    hasOmittedDistance: header.hasOmittedDistance,
    shareChoice: header.shareChoice,
    groupChoice: header.groupChoice,
    belongsToGuest: header.belongsToGuest,
  };
}
