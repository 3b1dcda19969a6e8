import type { z } from 'zod/v3';
import { createTextSchema } from '../../src/utils/createTextSchema';

/** Absent and blank text becomes null. */
export function createFreeTextSchema(
  maxLength: number,
): z.ZodType<string | null, z.ZodTypeDef, unknown> {
  return createTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}
