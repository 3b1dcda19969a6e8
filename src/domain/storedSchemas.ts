import { z } from 'zod/v3';
import type { PrayerMarker, TrackSegment } from '../types/walk';

export const storedMarkerSchema = z.object({
  id: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  createdAtMs: z.number(),
  text: z.string().nullable(),
  isAnswered: z.boolean(),
}) satisfies z.ZodType<PrayerMarker>;

export const storedSegmentSchema = z.object({
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  polylines: z.array(z.string()),
  timeOffsetsS: z.array(z.array(z.number())).optional(),
  accuraciesM: z.array(z.array(z.number())).optional(),
  speedsMps: z.array(z.array(z.number().nullable())).optional(),
}) satisfies z.ZodType<TrackSegment>;
