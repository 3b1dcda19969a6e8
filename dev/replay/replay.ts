import { scoreWalk } from '../../src/domain/scoring';
import type { FinishedWalk } from '../../src/types/walk';
import { replayGpxFile } from './replayGpx';
import { replayTrackFile } from './replayTrack';

/** The importer names each of the other formats in its refusal. */
const IMPORTED_FILE_PATTERN = /\.(gpx|xml|fit|tcx|kml|kmz|zip|gz)$/i;

function printWalk(file: string, walk: FinishedWalk): void {
  console.log(
    JSON.stringify({
      file,
      distance_m: walk.distanceM,
      moving_seconds: walk.movingSeconds,
      points: scoreWalk(walk, []).points,
      ...(walk.source === 'imported' && {
        started_at: new Date(walk.startedAtMs).toISOString(),
        segment_count: walk.track.length,
        focus: walk.focus,
      }),
    }),
  );
}

/** Returns whether `file` gave a walk. */
async function replayFile(file: string): Promise<boolean> {
  try {
    const { walks, messages } = IMPORTED_FILE_PATTERN.test(file)
      ? await replayGpxFile(file)
      : { walks: [await replayTrackFile(file)], messages: [] };
    walks.forEach(walk => printWalk(file, walk));
    messages.forEach(message => console.error(`${file}: ${message}`));
    return walks.length > 0;
  } catch (error) {
    console.error((error as Error).message);
    return false;
  }
}

/** Prints one JSON line for each walk, and one error line for each file or track that gives none. */
async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- (FILE.csv | FILE.gpx)...');
    process.exitCode = 2;
  }
  for (const file of files) {
    if (!(await replayFile(file))) {
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
