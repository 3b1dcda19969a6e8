import type { Preferences } from '../preferences/preferences';
import {
  isRecordingState,
  type Recorder,
  type RecordingState,
} from '../recording/types';
import type { Services } from '../services';
import { createStore, type ReadableStore } from '../utils/store';
import { GuideProgress } from './GuideProgress';
import { STEP_FACTORIES, type PrayerStep } from './prayerSteps';

export interface CurrentStep extends PrayerStep {
  id: string;
}

/** The prayer of the walk in progress. It is null without a walk, and in Quiet. */
export interface PrayerGuide extends ReadableStore<CurrentStep | null> {
  /** Call once the preferences and the recorder are loaded. */
  restoreProgress(): Promise<void>;
  moveStep(offset: 1 | -1): void;
}

interface PrayerGuideOptions {
  services: Pick<Services, 'storage' | 'isForeground'>;
  recorder: Recorder;
  preferences: ReadableStore<Preferences>;
}

/**
 * The recorder's updates drive it, because timers are unreliable in the background.
 * A step's interval starts when it is shown, so that no prayer passes unseen.
 */
export function createPrayerGuide({
  services: { storage, isForeground },
  recorder,
  preferences,
}: PrayerGuideOptions): PrayerGuide {
  const store = createStore<CurrentStep | null>(null);
  const progress = new GuideProgress(storage);

  function findStep(walk: RecordingState): CurrentStep | null {
    const mode = preferences.getState().prayerMode;
    if (mode === 'quiet') {
      return null;
    }
    const index = progress.getState().stepIndices[mode] ?? 0;
    const id = `${mode}/${index}`;
    const step = store.getState();
    return step?.id === id
      ? step
      : { id, ...STEP_FACTORIES[mode](index, walk) };
  }

  function moveStep(offset: number): void {
    const mode = preferences.getState().prayerMode;
    const { stepIndices } = progress.getState();
    progress.updateState({
      stepIndices: {
        ...stepIndices,
        [mode]: (stepIndices[mode] ?? 0) + offset,
      },
      presentation: null,
    });
    refreshStep();
  }

  function checkInterval(step: CurrentStep): void {
    const { presentation } = progress.getState();
    const movingSeconds = recorder.getMovingSeconds();
    if (presentation?.stepId !== step.id) {
      if (isForeground.getState()) {
        progress.updateState({
          presentation: { stepId: step.id, movingSeconds },
        });
      }
    } else if (
      !step.isFinal &&
      movingSeconds - presentation.movingSeconds >=
        preferences.getState().prayerIntervalSeconds
    ) {
      moveStep(1);
    }
  }

  function refreshStep(): void {
    const walk = recorder.getState();
    if (!isRecordingState(walk)) {
      store.setState(null);
      return;
    }
    progress.selectWalk(walk.startedAtMs);
    const step = findStep(walk);
    store.setState(step);
    if (step) {
      checkInterval(step);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    moveStep,
    async restoreProgress() {
      await progress.loadState();
      [recorder, preferences, isForeground].forEach(source =>
        source.subscribe(refreshStep),
      );
      refreshStep();
    },
  };
}
