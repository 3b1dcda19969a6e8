import { z } from 'zod/v3';
import type { PrayerMarker } from '../types/walk';

/** A marker as the phone stores it. */
export const markerSchema = z.object({
  id: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  createdAtMs: z.number(),
  text: z.string().nullable(),
  isAnswered: z.boolean(),
}) satisfies z.ZodType<PrayerMarker>;
