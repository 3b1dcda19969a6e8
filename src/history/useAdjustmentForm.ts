import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { getLocalTime } from '../domain/adjustment';
import { useAction } from '../hooks/useAction';
import { useExitGuard, type BlockedExit } from '../hooks/useExitGuard';
import type { Coordinate } from '../types/geo';
import type { Adjustment, FinishedWalk } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import {
  NO_CUTS,
  TrackTimeline,
  type Cuts,
  type WalkEnd,
  type WalkPreview,
} from './TrackTimeline';

export interface AdjustmentForm {
  recordedPaths: Coordinate[][];
  preview: WalkPreview;
  cuts: Cuts;
  /** `HH:mm`. */
  getTime(end: WalkEnd): string;
  canMoveEnd(end: WalkEnd, stepMinutes: number): boolean;
  moveEnd(end: WalkEnd, stepMinutes: number): void;
  /** Offered while the walk ends later than the walker arrived. */
  arrival: { time: string; moveEnd(): void } | null;
  clearCuts(): void;
  isDirty: boolean;
  isSaving: boolean;
  /** Closes the screen once the adjustment is stored. */
  submitForm(): Promise<void>;
  blockedExit: BlockedExit | null;
}

export function useAdjustmentForm(
  walk: FinishedWalk,
  onSave: (adjustment: Adjustment | null) => Promise<void>,
): AdjustmentForm {
  const [timeline] = useState(() => new TrackTimeline(walk.track));
  const [recordedPaths] = useState(() => timeline.previewWalk(NO_CUTS).paths);
  const [arrivalTimeMs] = useState(() => timeline.findArrivalTimeMs());
  const storedCuts = timeline.convertToCuts(walk.adjustment ?? null);
  const [cuts, setCuts] = useState(storedCuts);
  const preview = useMemo(() => timeline.previewWalk(cuts), [timeline, cuts]);
  const isDirty = !isJsonEqual(cuts, storedCuts);
  const { blockedExit, exitScreen } = useExitGuard(isDirty);
  const saveAction = useAction(async () => {
    await onSave(timeline.convertToAdjustment(cuts));
    exitScreen();
  });

  function getArrival(): AdjustmentForm['arrival'] {
    const arrivalCuts = timeline.convertToCuts({
      startedAtMs: null,
      endedAtMs: arrivalTimeMs,
    });
    const stepMs = cuts.end - arrivalCuts.end;
    return arrivalTimeMs !== null && stepMs < 0
      ? {
          time: getLocalTime(walk, arrivalTimeMs),
          moveEnd: () => setCuts(timeline.moveEnd(cuts, 'end', stepMs)),
        }
      : null;
  }

  return {
    recordedPaths,
    preview,
    cuts,
    getTime: end => getLocalTime(walk, timeline.getTimeMs(cuts, end)),
    canMoveEnd: (end, stepMinutes) =>
      timeline.moveEnd(cuts, end, stepMinutes * millisecondsInMinute)[end] !==
      cuts[end],
    moveEnd: (end, stepMinutes) =>
      setCuts(previous =>
        timeline.moveEnd(previous, end, stepMinutes * millisecondsInMinute),
      ),
    arrival: getArrival(),
    clearCuts: () => setCuts(NO_CUTS),
    isDirty,
    isSaving: saveAction.isPending,
    submitForm: saveAction.runAction,
    blockedExit,
  };
}
