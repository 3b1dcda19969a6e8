import { z } from 'zod';
import { countCodePoints } from '../../src/utils/text';

export function limitLength(
  schema: z.ZodString,
  minLength: number,
  maxLength: number,
): z.ZodString {
  return schema.refine(
    text =>
      countCodePoints(text) >= minLength && countCodePoints(text) <= maxLength,
    `must have between ${minLength} and ${maxLength} characters`,
  );
}

/** Absent and blank text becomes null. */
export function createFreeTextSchema(
  maxLength: number,
): z.ZodType<string | null> {
  return limitLength(z.string().trim(), 0, maxLength)
    .nullish()
    .transform(text => text || null);
}
