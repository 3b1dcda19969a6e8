import { z } from 'zod/v3';
import { i18n } from '../locales/i18n';
import { countCodePoints } from './text';

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      i18n.t('common.tooLong', { maxLength }),
    );
}
