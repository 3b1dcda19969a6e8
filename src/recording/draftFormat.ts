import { z } from 'zod/v3';
import { storedAdjustmentSchema } from '../domain/adjustment';
import { decodePolyline } from '../domain/polyline';
import {
  storedMarkerSchema,
  storedSegmentSchema,
} from '../domain/storedSchemas';
import { formatLocalDate, formatLocalTime } from '../utils/format';

export const DRAFT_FORMAT_VERSION = 1;

/** Everything in an unsaved walk except its track. */
export const draftHeaderSchema = z
  .object({
    formatVersion: z.literal(DRAFT_FORMAT_VERSION),
    timeZone: z.string(),
    localDate: z.string(),
    localTime: z.string(),
    startedAtMs: z.number(),
    focus: z.string().nullable(),
    note: z.string().nullable(),
    markers: z.array(storedMarkerSchema),
    /** True from Start or Resume until Pause or Finish. A process kill leaves it true. */
    hasOpenSegment: z.boolean().default(false),
    hadLocationGap: z.boolean(),
    wasLocationOff: z.boolean().default(false),
    hasOmittedDistance: z.boolean().default(false),
    finishReason: z.enum(['user', 'timeLimit', 'interrupted']).nullable(),
    shareChoice: z.boolean().nullish(),
    groupChoice: z.boolean().nullable().default(null),
    belongsToGuest: z.boolean().default(false),
    adjustment: storedAdjustmentSchema,
    /** True once the history may hold the walk, whose track can then no longer grow. */
    mayBeSaved: z.boolean().default(false),
  })
  // Release 1.0.0 stored no `shareChoice`, so a finished walk's may have been false.
  .transform(header => ({
    shareChoice: header.finishReason ? false : null,
    ...header,
  }));

/** Pairs of variable-length numbers: each ends with a character from `?` to `^`. */
const POLYLINE_PATTERN = /^(?:(?:[_-~]{0,5}[?-^]){2})+$/;

const chunkSegmentSchema = storedSegmentSchema
  .extend({
    polylines: z.array(z.string().regex(POLYLINE_PATTERN)),
  })
  .refine(
    ({ polylines, timeOffsetsS, accuraciesM, speedsMps }) =>
      polylines
        .map(decodePolyline)
        .every((path, index) =>
          [timeOffsetsS, accuraciesM, speedsMps].every(
            values => !values || values[index]?.length === path.length,
          ),
        ),
    'timeOffsetsS, accuraciesM and speedsMps must have 1 value for each point',
  );

/** A few minutes of the track, readable without any other chunk. */
export const trackChunkSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  index: z.number(),
  clockOffsetMs: z.number(),
  segments: z.array(chunkSegmentSchema).min(1),
});

export type DraftHeader = z.infer<typeof draftHeaderSchema>;
export type TrackChunk = z.infer<typeof trackChunkSchema>;

/** A walk from Start until Save or Discard. */
export interface WalkDraft {
  localId: string;
  header: DraftHeader;
  /** In `index` order. */
  chunks: TrackChunk[];
}

export function createDraftHeader(
  startedAtMs: number,
  timeZone: string,
): DraftHeader {
  return {
    formatVersion: DRAFT_FORMAT_VERSION,
    timeZone,
    localDate: formatLocalDate(startedAtMs),
    localTime: formatLocalTime(startedAtMs),
    startedAtMs,
    focus: null,
    note: null,
    markers: [],
    hasOpenSegment: true,
    hadLocationGap: false,
    wasLocationOff: false,
    hasOmittedDistance: false,
    finishReason: null,
    shareChoice: null,
    groupChoice: null,
    belongsToGuest: false,
    adjustment: null,
    mayBeSaved: false,
  };
}
