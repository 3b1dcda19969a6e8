import { EventEmitter } from 'node:events';
import type { PhoneState } from './phoneState';

const SPEECH_DURATION_MS = 5000;

/** The native side of @mhpdev/react-native-speech, with the project's patch. */
export function createFakeSpeechModule(state: PhoneState) {
  const events = new EventEmitter();
  const utterances: { text: string; options: object; timeMs: number }[] = [];
  let requestCount = 0;
  let currentId: string | null = null;
  let isLoaded = false;

  /** An event never arrives during a call of the module, but it can precede that call's result. */
  function emitEvent(event: string, id: string) {
    void Promise.resolve().then(() => events.emit(event, { id }));
  }

  function endSpeech(event: 'finish' | 'stopped' | 'failure') {
    const id = currentId;
    currentId = null;
    if (id !== null) {
      emitEvent(event, id);
    }
  }

  const createSubscriber = (event: string) => listener => {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  };

  const nativeModule = {
    onStart: createSubscriber('start'),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('failure'),
    getConstants() {
      isLoaded = true;
      return {};
    },
    async getAvailableVoices(prefix: string) {
      if (state.voiceLanguages === null) {
        throw new Error('Failed to initialize TTS engine');
      }
      return state.voiceLanguages
        .filter(language => language.startsWith(prefix))
        .map(language => ({ language, identifier: `${language}-voice` }));
    },
    async speakWithOptions(text: string, options: object) {
      const id = String(++requestCount);
      currentId = id;
      if (state.isInCall) {
        endSpeech('stopped');
        return id;
      }
      utterances.push({ text, options, timeMs: Date.now() });
      emitEvent('start', id);
      setTimeout(
        () => currentId === id && endSpeech('finish'),
        SPEECH_DURATION_MS,
      );
      return id;
    },
    stop: async () => endSpeech('stopped'),
  };

  return {
    nativeModule,
    utterances,
    endSpeech,
    isLoaded: () => isLoaded,
    isSpeaking: () => currentId !== null,
    startCall() {
      state.isInCall = true;
      endSpeech('stopped');
    },
    removeHeadphones() {
      state.hasHeadphones = false;
      endSpeech('stopped');
    },
    /** Ends the speech without an event, as when the app's or the engine's process dies. */
    dropSpeech() {
      currentId = null;
    },
  };
}
