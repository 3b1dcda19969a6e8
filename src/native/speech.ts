import type SpeechLibrary from '@mhpdev/react-native-speech';
import type {
  EventProps,
  VoiceOptions,
  VoiceProps,
} from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { isHeadphonesConnected } from 'react-native-device-info';
import type {
  SpeechOptions,
  SpeechResult,
  SpeechService,
} from '../services/speech';

const PREFERRED_LANGUAGES = ['en-IE', 'en-GB'];

/** On Android, loading the library starts the speech engine, which launch must not pay for. */
function loadLibrary(): typeof SpeechLibrary {
  return require('@mhpdev/react-native-speech').default;
}

async function findVoice(): Promise<VoiceProps | undefined> {
  // Android rejects when the phone has no speech engine.
  const voices = await loadLibrary()
    .getAvailableVoices('en')
    .catch(() => []);
  const preferredVoices = PREFERRED_LANGUAGES.flatMap(language =>
    voices.filter(voice => voice.language === language),
  );
  return preferredVoices[0] ?? voices[0];
}

/** Each rate is a little under the platform's normal one: 1 on Android, and 0.5 on iOS. */
function createVoiceOptions({
  identifier,
  language,
}: VoiceProps): VoiceOptions {
  // Android's default voice for a language may use the network. The list on iOS has novelty voices.
  return Platform.OS === 'android'
    ? { ducking: true, language, rate: 0.9, voice: identifier }
    : { ducking: true, language, rate: 0.47 };
}

/** `speak` resolves with an id once the text is queued, and that id's events can come first. */
async function speakUntilEnd(
  text: string,
  voice: VoiceProps,
  { signal, onStart }: SpeechOptions,
): Promise<SpeechResult> {
  const library = loadLibrary();
  let subscriptions: { remove(): void }[] = [];

  try {
    return await new Promise((resolve, reject) => {
      const createListener =
        (handleEvent: () => void) =>
        ({ id }: EventProps): void => {
          pendingId.then(ownId => id === ownId && handleEvent(), reject);
        };
      subscriptions = [
        library.onStart(createListener(onStart)),
        library.onFinish(createListener(() => resolve('finished'))),
        library.onStopped(createListener(() => resolve('interrupted'))),
        library.onError(createListener(() => resolve('noVoice'))),
      ];
      const pendingId = library.speak(text, createVoiceOptions(voice));
      pendingId.catch(reject);
      signal.addEventListener('abort', () => {
        library.stop().then(() => resolve('interrupted'), reject);
      });
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/** Silence during a call, and once headphones are removed, takes the patch in patches/. */
export const speechService: SpeechService = {
  async speakText(text, options) {
    const voice = await findVoice();
    if (!voice) {
      return 'noVoice';
    }
    // Checked last, because starting the engine can take seconds.
    if (options.requiresHeadphones && !(await isHeadphonesConnected())) {
      return 'noHeadphones';
    }
    return options.signal.aborted
      ? 'interrupted'
      : speakUntilEnd(text, voice, options);
  },
};
