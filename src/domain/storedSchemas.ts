import { z } from 'zod/v3';
import type { PrayerAnswer } from '../types/prayer';
import type { PrayerMarker, TrackSegment } from '../types/walk';

export const storedAnswerSchema = z.object({
  answeredOn: z.string(),
  text: z.string().nullable(),
}) satisfies z.ZodType<PrayerAnswer>;

export const storedMarkerSchema = z.object({
  id: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  createdAtMs: z.number(),
  text: z.string().nullable(),
  isAnswered: z.boolean(),
  answer: storedAnswerSchema.optional(),
}) satisfies z.ZodType<PrayerMarker>;

/** Checks a path's values in one pass. A schema for each value takes over 50 ms for a long walk. */
function createPointValuesSchema<Value>(
  isValid: (value: unknown) => boolean,
): z.ZodType<Value[][] | undefined> {
  return z
    .array(
      z.custom<Value[]>(
        values => Array.isArray(values) && values.every(isValid),
      ),
    )
    .optional();
}

export const storedSegmentSchema = z.object({
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  polylines: z.array(z.string()),
  timeOffsetsS: createPointValuesSchema<number>(Number.isFinite),
  accuraciesM: createPointValuesSchema<number>(Number.isFinite),
  speedsMps: createPointValuesSchema<number | null>(
    value => value === null || Number.isFinite(value),
  ),
}) satisfies z.ZodType<TrackSegment>;
