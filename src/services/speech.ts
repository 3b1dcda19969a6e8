export type SpeechProblem = 'noVoice' | 'noHeadphones';

/** `interrupted`: by `signal`, a call, another app's audio or the removal of headphones. */
export type SpeechResult = 'finished' | 'interrupted' | SpeechProblem;

export interface SpeechOptions {
  requiresHeadphones: boolean;
  /** Stops the speech, or keeps it from starting. */
  signal: AbortSignal;
  onStart(): void;
}

export interface SpeechService {
  /**
   * Speaks English with a voice on the phone, lowering other audio, and resolves when
   * the speech has ended. It says nothing during a call. Abort one call before the next.
   */
  speakText(text: string, options: SpeechOptions): Promise<SpeechResult>;
}
