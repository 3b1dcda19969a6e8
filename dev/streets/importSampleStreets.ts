import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runServerCommand } from '../backend/startBackend';
import { encodeOsmPbf } from './osmPbf';
import { createSampleWays } from './sampleWays';

/** Replaces the database's streets with the preview's, through the server's own command. */
export async function importSampleStreets(databaseUrl: URL): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'turas-streets-'));
  try {
    const extractPath = path.join(directory, 'sample.osm.pbf');
    await writeFile(extractPath, encodeOsmPbf(createSampleWays()));
    await runServerCommand(databaseUrl, ['import-streets', extractPath]);
  } finally {
    await rm(directory, { recursive: true });
  }
}
