import { readFile } from 'node:fs/promises';
import { describeRefusal } from '../../src/gpx/describeRefusal';
import { readGpxWalks } from '../../src/gpx/readGpxWalks';
import type { FinishedWalk } from '../../src/types/walk';
import { createMemoryFile } from '../standIns';

/** Reads `file` as the app's Import does. `messages` say why a file or a track gave no walk. */
export async function replayGpxFile(
  file: string,
): Promise<{ walks: FinishedWalk[]; messages: string[] }> {
  const { walks, refusals } = await readGpxWalks(
    createMemoryFile(file, await readFile(file)),
    {
      clock: {
        getTimeMs: Date.now,
        getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    },
  );
  return {
    walks: walks.map(({ walk }) => walk),
    messages: refusals.map(describeRefusal),
  };
}
