import path from 'node:path';
import { z } from 'zod/v3';
import { numberCellSchema, parseCsv } from './parseCsv';
import { parseFile } from './parseFile';
import { replayTrackFile } from './replayTrack';
import { calculateMedian, calculateSum } from './statistics';

const manifestRowSchema = z.object({
  file: z.string(),
  kind: z.enum(['walk', 'ride'], { message: 'must be walk or ride' }),
  route_length_m: numberCellSchema.refine(lengthM => lengthM > 0, {
    message: 'must be positive',
  }),
});

export interface TrackResult {
  kind: 'walk' | 'ride';
  routeLengthM: number;
  distanceM: number;
}

/** A statistic is null when no track of its kind is listed. */
export interface Evaluation {
  walk_count: number;
  mean_absolute_error_percent: number | null;
  median_signed_error_percent: number | null;
  ride_count: number;
  counted_ride_distance_percent: number | null;
}

function convertToPercent(ratio: number): number | null {
  return Number.isNaN(ratio) ? null : Math.round(ratio * 10_000) / 100;
}

export function summarizeResults(results: TrackResult[]): Evaluation {
  const walkErrors = results
    .filter(result => result.kind === 'walk')
    .map(walk => walk.distanceM / walk.routeLengthM - 1);
  const rides = results.filter(result => result.kind === 'ride');
  return {
    walk_count: walkErrors.length,
    mean_absolute_error_percent: convertToPercent(
      calculateSum(walkErrors.map(Math.abs)) / walkErrors.length,
    ),
    median_signed_error_percent: convertToPercent(calculateMedian(walkErrors)),
    ride_count: rides.length,
    counted_ride_distance_percent: convertToPercent(
      calculateSum(rides.map(ride => ride.distanceM)) /
        calculateSum(rides.map(ride => ride.routeLengthM)),
    ),
  };
}

/** Replays each track that `manifest.csv` in `directory` lists. */
export async function evaluateTracks(directory: string): Promise<Evaluation> {
  const rows = await parseFile(path.join(directory, 'manifest.csv'), text =>
    parseCsv(text, manifestRowSchema),
  );
  const results: TrackResult[] = [];
  for (const { file, kind, route_length_m: routeLengthM } of rows) {
    const { distanceM } = await replayTrackFile(path.resolve(directory, file));
    results.push({ kind, routeLengthM, distanceM });
  }
  return summarizeResults(results);
}
