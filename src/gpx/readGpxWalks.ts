import { createOutline } from '../domain/track';
import type { Clock } from '../services/clock';
import type { PickedFile } from '../services/files';
import type { FinishedWalk } from '../types/walk';
import { logError } from '../utils/logError';
import { CancellationError, TimeSlicer } from '../utils/TimeSlicer';
import { createWalk } from '../walks/createWalk';
import { GpxFileError } from './GpxFileError';
import { MAX_WALKS_PER_FILE } from './gpxFormat';
import { convertTexts } from './importedDetails';
import {
  ImportedTrack,
  type FilteredTrack,
  type Omission,
} from './ImportedTrack';
import { readGpxDocument } from './readGpxDocument';
import { splitAtStops } from './splitAtStops';
import type { FileRefusal, GpxDocument, GpxTrack, TrackRefusal } from './types';

/** Parsing takes about this share of the time, and filtering the rest. */
const PARSING_FRACTION = 0.5;
const PROGRESS_POINT_COUNT = 500;
/** With less, what is left of a ride, or of the night between two days, is not a walk. */
const MIN_REMAINDER_DISTANCE_M = 300;

export interface GpxWalk {
  walk: FinishedWalk;
  outline: string[];
  omission: Omission;
  /** True when the walk is one part of a track of over 12 hours. */
  isSplit: boolean;
}

export interface GpxRefusal {
  reason: FileRefusal | TrackRefusal;
  /** Counts from 1. Absent when the refusal covers the whole file. */
  trackNumber?: number;
}

export interface GpxFileResult {
  walks: GpxWalk[];
  refusals: GpxRefusal[];
}

interface ReadOptions {
  clock: Clock;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

function countPoints(track: GpxTrack): number {
  return (
    track.points.length + track.untimedPointCount + track.invalidPointCount
  );
}

function checkPoints(track: GpxTrack): TrackRefusal | null {
  const { points, untimedPointCount, invalidPointCount } = track;
  if (invalidPointCount > points.length + untimedPointCount) {
    return 'invalidPositions';
  }
  if (untimedPointCount > points.length) {
    return 'noTimes';
  }
  if (points.length < 2) {
    return track.repeatedTimeCount > 0 ? 'noTimes' : 'tooShort';
  }
  return null;
}

function checkFilteredTrack(
  { track, distanceM, omission }: FilteredTrack,
  isSplit: boolean,
  nowMs: number,
): TrackRefusal | null {
  const isRemainder = distanceM < MIN_REMAINDER_DISTANCE_M;
  if (isRemainder && omission === 'most') {
    return 'notWalked';
  }
  if (track.length === 0 || (isRemainder && isSplit)) {
    return 'tooShort';
  }
  return track[track.length - 1].endedAtMs > nowMs ? 'inFuture' : null;
}

async function convertDocument(
  document: GpxDocument,
  slicer: TimeSlicer,
  { clock, onProgress }: ReadOptions,
): Promise<GpxFileResult> {
  const tracks = document.tracks.filter(track => countPoints(track) > 0);
  if (tracks.length === 0) {
    throw new GpxFileError(document.hasRoute ? 'plannedRoute' : 'noTrack');
  }
  const totalPointCount = tracks.reduce(
    (sum, track) => sum + track.points.length,
    0,
  );
  let filteredPointCount = 0;
  let remainingWalkCount = MAX_WALKS_PER_FILE;

  /** Returns the walks of `track`, or else why it has none. */
  async function convertTrack(
    track: GpxTrack,
  ): Promise<GpxWalk[] | TrackRefusal> {
    let refusal = checkPoints(track);
    const parts = refusal
      ? []
      : await splitAtStops(track.points, remainingWalkCount, slicer);
    remainingWalkCount -= Math.max(1, parts.length);
    if (remainingWalkCount < 0) {
      throw new GpxFileError('tooManyWalks');
    }
    const isSplit = parts.length > 1;
    const walks: GpxWalk[] = [];
    for (const points of parts) {
      const importedTrack = new ImportedTrack();
      await slicer.forEach(points, point => {
        importedTrack.addPoint(point);
        if (++filteredPointCount % PROGRESS_POINT_COUNT === 0) {
          onProgress?.(filteredPointCount / totalPointCount);
        }
      });
      const filteredTrack = importedTrack.finishTrack();
      refusal = checkFilteredTrack(filteredTrack, isSplit, clock.getTimeMs());
      if (!refusal) {
        const { omission, ...measuredTrack } = filteredTrack;
        const walk = createWalk({
          source: 'imported',
          timeZone: clock.getTimeZone(),
          ...convertTexts(document, track),
          ...measuredTrack,
        });
        await slicer.yieldIfDue();
        walks.push({
          walk,
          outline: createOutline(walk.track),
          omission,
          isSplit,
        });
      }
    }
    return refusal && walks.length === 0 ? refusal : walks;
  }

  const result: GpxFileResult = { walks: [], refusals: [] };
  for (const [index, track] of tracks.entries()) {
    const outcome = await convertTrack(track);
    if (typeof outcome === 'string') {
      const trackNumber = tracks.length > 1 ? index + 1 : undefined;
      result.refusals.push({ reason: outcome, trackNumber });
    } else {
      result.walks.push(...outcome);
    }
  }
  return result;
}

/** Turns a GPX file into unsaved walks. It rejects only when `signal` is aborted. */
export async function readGpxWalks(
  file: PickedFile,
  { clock, signal, onProgress }: ReadOptions,
): Promise<GpxFileResult> {
  const slicer = new TimeSlicer(signal);
  try {
    const document = await readGpxDocument(file, slicer, fraction =>
      onProgress?.(PARSING_FRACTION * fraction),
    );
    return await convertDocument(document, slicer, {
      clock,
      onProgress: fraction =>
        onProgress?.(PARSING_FRACTION + (1 - PARSING_FRACTION) * fraction),
    });
  } catch (error) {
    if (error instanceof CancellationError) {
      throw error;
    }
    if (error instanceof GpxFileError) {
      return { walks: [], refusals: [{ reason: error.refusal }] };
    }
    logError('Failed to read a GPX file', error);
    return { walks: [], refusals: [{ reason: 'unreadable' }] };
  }
}
