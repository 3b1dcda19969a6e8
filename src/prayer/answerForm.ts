import { z } from 'zod/v3';
import { MAX_ANSWER_TEXT_LENGTH } from '../config/limits';
import { i18n } from '../locales/i18n';
import type { PrayerAnswer } from '../types/prayer';
import { sanitizeText } from '../utils/sanitizeText';
import { countCodePoints } from '../utils/text';

/** One form field. It keeps the date and the text while the switch is off. */
export const answerFieldSchema = z
  .object({
    isAnswered: z.boolean(),
    answeredOn: z.string().nullable(),
    text: z.string(),
  })
  .refine(
    ({ isAnswered, text }) =>
      !isAnswered || countCodePoints(text.trim()) <= MAX_ANSWER_TEXT_LENGTH,
    i18n.t('common.tooLong', { maxLength: MAX_ANSWER_TEXT_LENGTH }),
  );

export type AnswerFieldValue = z.infer<typeof answerFieldSchema>;

export function createAnswerFieldValue(
  answer: PrayerAnswer | null | undefined,
  isAnswered = Boolean(answer),
): AnswerFieldValue {
  return {
    isAnswered,
    answeredOn: answer?.answeredOn ?? null,
    text: answer?.text ?? '',
  };
}

export function parseAnswerField({
  isAnswered,
  answeredOn,
  text,
}: AnswerFieldValue): PrayerAnswer | null {
  return isAnswered && answeredOn !== null
    ? { answeredOn, text: sanitizeText(text, MAX_ANSWER_TEXT_LENGTH) }
    : null;
}
