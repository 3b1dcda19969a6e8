import { scoreWalk } from '../../src/domain/scoring';
import { replayTrackFile } from './replayTrack';

/** Prints one JSON line for each readable file, and one error line for each other file. */
async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE.csv...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const walk = await replayTrackFile(file);
      console.log(
        JSON.stringify({
          file,
          distance_m: walk.distanceM,
          moving_seconds: walk.movingSeconds,
          points: scoreWalk(walk, []).points,
        }),
      );
    } catch (error) {
      console.error((error as Error).message);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
