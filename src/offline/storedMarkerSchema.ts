import { z } from 'zod';
import type { PrayerMarker } from '../types/walk';

export const storedMarkerSchema: z.ZodType<PrayerMarker> = z.object({
  id: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  createdAtMs: z.number(),
  text: z.string().nullable(),
  isAnswered: z.boolean(),
});
