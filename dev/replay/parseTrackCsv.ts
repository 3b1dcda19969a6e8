import { z } from 'zod/v3';
import type { LocationFix } from '../../src/services/location';
import { numberCellSchema, parseCsv } from './parseCsv';

function createDegreesSchema(
  limit: number,
): z.ZodType<number, z.ZodTypeDef, string> {
  return numberCellSchema.refine(degrees => Math.abs(degrees) <= limit, {
    message: `must be between -${limit} and ${limit}`,
  });
}

// RFC 3339 allows a space in place of the T.
const timeCellSchema = z
  .string()
  .transform(cell => cell.replace(' ', 'T'))
  .pipe(
    z.string().datetime({
      offset: true,
      message: 'must be an RFC 3339 time such as 2027-01-07T08:00:00Z',
    }),
  )
  .transform(Date.parse);

const trackRowSchema = z.object({
  t: timeCellSchema,
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  accuracy_m: numberCellSchema,
  speed_mps: z.preprocess(cell => cell || null, numberCellSchema.nullable()),
});

/** Parses the columns `t,lat,lng,accuracy_m,speed_mps`. An empty or negative speed is unknown. */
export function parseTrackCsv(text: string): LocationFix[] {
  const rows = parseCsv(text, trackRowSchema);
  if (rows.length === 0) {
    throw new Error('the track must contain at least 1 fix, got 0');
  }
  if (rows[rows.length - 1].t < rows[0].t) {
    throw new Error(
      'rows must be in ascending order of t, but the last is earlier than the first',
    );
  }
  return rows.map(row => ({
    timeMs: row.t,
    latitude: row.lat,
    longitude: row.lng,
    accuracyM: row.accuracy_m,
    speedMps:
      row.speed_mps !== null && row.speed_mps >= 0 ? row.speed_mps : null,
  }));
}
