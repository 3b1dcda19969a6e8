import type { SpeechService } from '../../src/services/speech';
import { createObjectStore, type ObjectStore } from './createObjectStore';

export interface SpeechState {
  hasVoice: boolean;
  hasHeadphones: boolean;
  isInCall: boolean;
  spokenTexts: string[];
}

export interface FakeSpeechService
  extends SpeechService, ObjectStore<SpeechState> {}

/** Records each text instead of speaking it, and finishes at once. */
export function createFakeSpeechService(): FakeSpeechService {
  const store = createObjectStore<SpeechState>({
    hasVoice: true,
    hasHeadphones: false,
    isInCall: false,
    spokenTexts: [],
  });

  return {
    ...store,
    async speakText(text, { requiresHeadphones, onStart }) {
      const { hasVoice, hasHeadphones, isInCall, spokenTexts } =
        store.getState();
      if (!hasVoice) {
        return 'noVoice';
      }
      if (requiresHeadphones && !hasHeadphones) {
        return 'noHeadphones';
      }
      if (isInCall) {
        return 'interrupted';
      }
      onStart();
      store.updateState({ spokenTexts: [...spokenTexts, text] });
      return 'finished';
    },
  };
}
