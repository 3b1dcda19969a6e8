import { z } from 'zod/v3';
import { MAX_PRAYER_COUNT, MAX_PRAYER_TEXT_LENGTH } from '../../config/limits';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../utils/createTextSchema';
import { countCodePoints } from '../../utils/text';
import { answerFieldSchema } from '../answerForm';
import { cleanPrayerText, splitPrayerLines } from './prayerText';

/** A full list, with room for bullets and indentation. Longer text is refused unparsed. */
const MAX_INPUT_LENGTH = 2 * MAX_PRAYER_COUNT * MAX_PRAYER_TEXT_LENGTH;
const QUOTED_LENGTH = 24;

function isTooLong(line: string): boolean {
  // `length` is an upper bound, and much cheaper.
  return (
    line.length > MAX_PRAYER_TEXT_LENGTH &&
    countCodePoints(line) > MAX_PRAYER_TEXT_LENGTH
  );
}

function findLinesError(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) {
    return i18n.t('prayer.errors.tooMuchText', { maxCount: MAX_PRAYER_COUNT });
  }
  const lines = splitPrayerLines(text);
  const longLine = lines.find(isTooLong);
  if (longLine !== undefined) {
    return i18n.t('prayer.errors.lineTooLong', {
      start: Array.from(longLine).slice(0, QUOTED_LENGTH).join('').trim(),
      length: countCodePoints(longLine),
      maxLength: MAX_PRAYER_TEXT_LENGTH,
    });
  }
  return lines.length === 0 ? i18n.t('prayer.errors.empty') : null;
}

/** Returns 0 for `text` that is refused unparsed. */
export function countPrayerLines(text: string): number {
  return text.length > MAX_INPUT_LENGTH ? 0 : splitPrayerLines(text).length;
}

export const addPrayersSchema = z.object({
  text: z.string().superRefine((text, context) => {
    const message = findLinesError(text);
    if (message !== null) {
      context.addIssue({ code: 'custom', message });
    }
  }),
});

export const editPrayerSchema = z.object({
  text: createTextSchema(MAX_PRAYER_TEXT_LENGTH).refine(
    text => cleanPrayerText(text) !== '',
    i18n.t('prayer.errors.empty'),
  ),
  answer: answerFieldSchema,
});
