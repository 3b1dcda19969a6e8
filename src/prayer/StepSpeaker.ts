import type {
  SpeechProblem,
  SpeechResult,
  SpeechService,
} from '../services/speech';
import { logError } from '../utils/logError';
import { createStore } from '../utils/store';

/** Longer than any prayer takes. It applies when the engine never reports an end. */
const SPEECH_TIMEOUT_SECONDS = 60;
const RETRY_DELAYS_SECONDS = { interrupted: 5, noHeadphones: 5, noVoice: 30 };

export interface Utterance {
  stepId: string;
  text: string;
  requiresHeadphones: boolean;
}

interface Attempt extends Utterance {
  /** Null once the speech has ended. */
  controller: AbortController | null;
  retryAtSeconds: number;
}

interface StepSpeakerOptions {
  speech: SpeechService;
  getMovingSeconds(): number;
  /** Called when a step was spoken to its end. */
  onSpoken(stepId: string, startSeconds: number): void;
}

/** Speaks one step at a time. It has no timers: a later call repeats a failed attempt. */
export class StepSpeaker {
  /** Why the latest attempt said nothing. */
  readonly problem = createStore<SpeechProblem | null>(null);
  private attempt: Attempt | null = null;

  constructor(private readonly options: StepSpeakerOptions) {}

  isSpeaking(): boolean {
    return Boolean(this.attempt?.controller) && !this.isRetryDue();
  }

  /** Does nothing while `utterance` is being spoken or awaits its retry. */
  ensureSpeaking(utterance: Utterance): void {
    const isSameUtterance =
      this.attempt?.stepId === utterance.stepId &&
      this.attempt.requiresHeadphones === utterance.requiresHeadphones;
    if (!isSameUtterance || this.isRetryDue()) {
      void this.speakUtterance(utterance);
    }
  }

  stopSpeaking(): void {
    this.attempt?.controller?.abort();
    this.attempt = null;
    this.problem.setState(null);
  }

  private isRetryDue(): boolean {
    return (
      this.options.getMovingSeconds() >= (this.attempt?.retryAtSeconds ?? 0)
    );
  }

  private async speakUtterance(utterance: Utterance): Promise<void> {
    const { speech, getMovingSeconds, onSpoken } = this.options;
    const startSeconds = getMovingSeconds();
    const controller = new AbortController();
    const attempt: Attempt = {
      ...utterance,
      controller,
      retryAtSeconds: startSeconds + SPEECH_TIMEOUT_SECONDS,
    };
    this.attempt?.controller?.abort();
    this.attempt = attempt;

    const result = await speech
      .speakText(utterance.text, {
        requiresHeadphones: utterance.requiresHeadphones,
        signal: controller.signal,
        onStart: () => this.problem.setState(null),
      })
      .catch((error): SpeechResult => {
        logError('Failed to speak a prayer', error);
        return 'noVoice';
      });
    if (controller.signal.aborted) {
      return;
    }

    attempt.controller = null;
    if (result === 'finished') {
      onSpoken(utterance.stepId, startSeconds);
    } else {
      attempt.retryAtSeconds =
        getMovingSeconds() + RETRY_DELAYS_SECONDS[result];
      this.problem.setState(result === 'interrupted' ? null : result);
    }
  }
}
