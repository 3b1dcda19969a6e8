import { z } from 'zod/v3';
import { createTextSchema } from '../../src/utils/createTextSchema';

/** Absent and blank text becomes null. */
export function createFreeTextSchema(
  maxLength: number,
): z.ZodType<string | null, z.ZodTypeDef, unknown> {
  return createTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isKnownTimeZone, 'time_zone must be an IANA time zone');

export const cursorQuerySchema = z.object({
  cursor: z.coerce.number().int().default(0),
});
