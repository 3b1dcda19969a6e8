import { z } from 'zod/v3';
import { i18n } from '../locales/i18n';
import { countCodePoints, removeUnstorableCharacters } from './text';

/** Accepts text that, once cleaned and trimmed, has at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .transform(text => removeUnstorableCharacters(text).trim())
    .refine(
      text => countCodePoints(text) <= maxLength,
      i18n.t('common.tooLong', { maxLength }),
    );
}
