import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';
import { MAX_WALK_DURATION_MS } from '../domain/walkLimits';
import { i18n } from '../locales/i18n';
import { walkTextSchema } from '../prayer/walkTextSchemas';
import type { Clock } from '../services/clock';
import type { FinishedWalk } from '../types/walk';
import { formatLocalDate } from '../utils/format';
import { trimToNull } from '../utils/text';
import { createWalk } from '../walks/createWalk';

const MAX_MINUTES = MAX_WALK_DURATION_MS / millisecondsInMinute;
const DEFAULT_MINUTES = 30;
const MIN_YEAR = 1971;

/** The form as it is typed, valid or not. */
export const manualWalkValuesSchema = z.object({
  /** `yyyy-MM-dd` and `HH:mm`, in the phone's time zone. */
  start: z.object({ date: z.string(), time: z.string() }),
  minutes: z.string(),
  focus: z.string(),
  note: z.string(),
});

export type ManualWalkValues = z.infer<typeof manualWalkValuesSchema>;

function isValidDuration(minutes: string): boolean {
  return (
    /^\d+$/.test(minutes) &&
    Number(minutes) >= 1 &&
    Number(minutes) <= MAX_MINUTES
  );
}

function getPeriod({ start, minutes }: ManualWalkValues): {
  startedAtMs: number;
  endedAtMs: number;
} {
  const startedAtMs = parseISO(`${start.date}T${start.time}`).getTime();
  const endedAtMs = startedAtMs + Number(minutes) * millisecondsInMinute;
  return { startedAtMs, endedAtMs };
}

export function createManualWalkSchema(
  clock: Clock,
): z.ZodType<ManualWalkValues> {
  return walkTextSchema
    .extend({
      start: manualWalkValuesSchema.shape.start.refine(
        ({ date }) => parseInt(date, 10) >= MIN_YEAR,
        i18n.t('history.add.errors.tooEarly', { minYear: MIN_YEAR }),
      ),
      minutes: z
        .string()
        .trim()
        .refine(
          isValidDuration,
          i18n.t('history.add.errors.minutes', { maxMinutes: MAX_MINUTES }),
        ),
    })
    .refine(
      values =>
        !isValidDuration(values.minutes) ||
        getPeriod(values).endedAtMs <= clock.getTimeMs(),
      { path: ['minutes'], message: i18n.t('history.add.errors.inFuture') },
    );
}

/** A walk that starts on the hour, and ended at least half an hour ago. */
export function createDefaultValues(nowMs: number): ManualWalkValues {
  const startMs = nowMs - 2 * DEFAULT_MINUTES * millisecondsInMinute;
  return {
    start: { date: formatLocalDate(startMs), time: format(startMs, 'HH:00') },
    minutes: String(DEFAULT_MINUTES),
    focus: '',
    note: '',
  };
}

export function createManualWalk(
  values: ManualWalkValues,
  timeZone: string,
): FinishedWalk {
  return createWalk({
    source: 'manual',
    timeZone,
    track: [{ ...getPeriod(values), polylines: [] }],
    distanceM: 0,
    movingSeconds: Number(values.minutes) * 60,
    focus: trimToNull(values.focus),
    note: trimToNull(values.note),
    markers: [],
  });
}
