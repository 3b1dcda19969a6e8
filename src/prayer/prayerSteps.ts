import { i18n } from '../locales/i18n';
import type { RecordingState } from '../recording/types';
import { getCyclicItem } from './getCyclicItem';
import { getPrompt } from './prompts';

/** From Sunday, as in `Date.getDay`. */
const MYSTERY_SETS = [
  'glorious',
  'joyful',
  'sorrowful',
  'glorious',
  'luminous',
  'sorrowful',
  'joyful',
] as const;

/** One prayer of a walk's sequence. */
export interface PrayerStep {
  text: string;
  detail?: string;
  caption: string;
  speechText: string;
  /** The sequence stays here until the walker moves it on. */
  isFinal?: boolean;
  /** The walker wrote the text. */
  isPrivate?: boolean;
}

export type GuidedWalk = Pick<RecordingState, 'focus' | 'startedAtMs'>;

/** The start time selects the first prompt, so that walks with one focus begin differently. */
function createPromptStep(
  index: number,
  { focus, startedAtMs }: GuidedWalk,
): PrayerStep {
  const { text, reference } = getPrompt(
    focus,
    Math.floor(startedAtMs / 1000) + index,
  );
  return { text, caption: reference, speechText: text };
}

function createPetitionStep(index: number): PrayerStep {
  const { text, detail, reference } = getCyclicItem(
    i18n.t('prayer.lordsPrayer', { returnObjects: true }),
    index,
  );
  return { text, detail, caption: reference, speechText: `${text}. ${detail}` };
}

function createRosaryStep(
  index: number,
  { startedAtMs }: GuidedWalk,
): PrayerStep {
  const set = MYSTERY_SETS[new Date(startedAtMs).getDay()];
  const ordinals = i18n.t('prayer.rosary.ordinals', { returnObjects: true });
  const closing = i18n.t('prayer.rosary.closing', { returnObjects: true });
  const steps: PrayerStep[] = i18n
    .t(`prayer.rosary.${set}.mysteries`, { returnObjects: true })
    .map(({ text, detail, reference }, mysteryIndex) => {
      const title = i18n.t(`prayer.rosary.${set}.title`, {
        ordinal: ordinals[mysteryIndex],
      });
      return {
        text,
        detail,
        caption: `${title}\n${reference}`,
        speechText: `${title}. ${text}. ${detail}`,
      };
    });
  steps.push({
    ...closing,
    speechText: `${closing.text}. ${closing.detail}`,
    isFinal: true,
  });
  return getCyclicItem(steps, index);
}

/** The modes whose texts come with the app. */
export const STEP_FACTORIES = {
  prompts: createPromptStep,
  lordsPrayer: createPetitionStep,
  rosary: createRosaryStep,
};
