import type { z } from 'zod/v3';

/** Returns null when `json` is absent, malformed, or does not match `schema`. */
export function parseJsonOrNull<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  json: string | null,
): Value | null {
  if (json === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
