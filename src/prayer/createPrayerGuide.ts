import type { Preferences } from '../preferences/preferences';
import { isRecordingState, type Recorder } from '../recording/types';
import type { Services } from '../services';
import type { SpeechProblem } from '../services/speech';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { GuideProgress } from './GuideProgress';
import type { PrayerList } from './list/createPrayerList';
import { PrayerSequence, type CurrentStep } from './PrayerSequence';
import { StepSpeaker } from './StepSpeaker';

/** The prayer of the walk in progress. It is null without a walk, and in Quiet. */
export interface PrayerGuide extends ReadableStore<CurrentStep | null> {
  /** Why the current prayer cannot be spoken. */
  speechProblem: ReadableStore<SpeechProblem | null>;
  /** Call once the preferences and the recorder are loaded. */
  restoreProgress(): Promise<void>;
  moveStep(offset: 1 | -1): void;
}

interface PrayerGuideOptions {
  services: Pick<Services, 'storage' | 'isForeground' | 'speech'>;
  recorder: Recorder;
  preferences: ReadableStore<Preferences>;
  prayerList: PrayerList;
}

/**
 * The recorder's updates drive it, because timers are unreliable in the background.
 * A step's interval starts when it is spoken or shown, so that no prayer passes unnoticed.
 */
export function createPrayerGuide({
  services: { storage, isForeground, speech },
  recorder,
  preferences,
  prayerList,
}: PrayerGuideOptions): PrayerGuide {
  const store = createStore<CurrentStep | null>(null);
  const progress = new GuideProgress(storage);
  const sequence = new PrayerSequence(progress, prayerList);
  const speaker = new StepSpeaker({
    speech,
    getMovingSeconds: recorder.getMovingSeconds,
    onSpoken: (stepId, movingSeconds) =>
      progress.updateState({
        presentation: { stepId, movingSeconds, wasSpoken: true },
      }),
  });
  let recorderStatus = recorder.getState().status;

  function moveStep(offset: number): void {
    sequence.moveStep(preferences.getState().prayerMode, offset);
    refreshStep();
  }

  function hasIntervalElapsed(step: CurrentStep): boolean {
    const presentation = progress.findPresentation(step.id);
    return (
      presentation !== null &&
      (presentation.wasSpoken || isForeground.getState()) &&
      recorder.getMovingSeconds() - presentation.movingSeconds >=
        preferences.getState().prayerIntervalSeconds
    );
  }

  function updatePresentation({ id: stepId }: CurrentStep): void {
    const presentation = progress.findPresentation(stepId);
    if (!presentation && isForeground.getState()) {
      const movingSeconds = recorder.getMovingSeconds();
      progress.updateState({
        presentation: { stepId, movingSeconds, wasSpoken: false },
      });
    } else if (
      presentation?.wasSpoken &&
      !preferences.getState().speaksPrayers
    ) {
      // Turning speech on again then repeats the step, which confirms that it works.
      progress.updateState({
        presentation: { ...presentation, wasSpoken: false },
      });
    }
  }

  function updateSpeech(step: CurrentStep): void {
    const { speaksPrayers, allowsListOnSpeaker } = preferences.getState();
    const wasSpoken = progress.findPresentation(step.id)?.wasSpoken;
    if (speaksPrayers && recorderStatus === 'active' && !wasSpoken) {
      speaker.ensureSpeaking({
        stepId: step.id,
        text: step.speechText,
        requiresHeadphones: step.isPrivate === true && !allowsListOnSpeaker,
      });
    } else {
      speaker.stopSpeaking();
    }
  }

  function presentStep(): void {
    const step = store.getState();
    if (!step) {
      speaker.stopSpeaking();
    } else if (
      !step.isFinal &&
      !speaker.isSpeaking() &&
      hasIntervalElapsed(step)
    ) {
      moveStep(1);
    } else {
      updatePresentation(step);
      updateSpeech(step);
    }
  }

  function refreshStep(): void {
    const walk = recorder.getState();
    recorderStatus = walk.status;
    if (isRecordingState(walk)) {
      progress.selectWalk(walk.startedAtMs);
      const mode = preferences.getState().prayerMode;
      setStateIfChanged(store, sequence.createStep(mode, walk));
    } else {
      store.setState(null);
    }
    presentStep();
  }

  /** A fix cannot change the step's texts, so they are not translated again. */
  function handleRecorderUpdate(): void {
    if (recorder.getState().status === recorderStatus) {
      presentStep();
    } else {
      refreshStep();
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    speechProblem: speaker.problem,
    moveStep,
    async restoreProgress() {
      await progress.loadState();
      recorder.subscribe(handleRecorderUpdate);
      isForeground.subscribe(presentStep);
      preferences.subscribe(refreshStep);
      prayerList.subscribe(refreshStep);
      refreshStep();
    },
  };
}
