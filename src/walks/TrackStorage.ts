import { z } from 'zod/v3';
import { storedSegmentSchema } from '../domain/storedSchemas';
import type { Owner } from '../offline/collection';
import type { KeyValueStorage } from '../services/storage';
import type { TrackSegment } from '../types/walk';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

/** Android cannot read a stored value above about 2 MB. */
const CHUNK_LENGTH = 64 * 1024;

const trackSchema = z.object({
  formatVersion: z.literal(1),
  segments: z.array(storedSegmentSchema),
});

/** One owner's tracks, as JSON in chunks. The last chunk is shorter than `CHUNK_LENGTH`. */
export class TrackStorage {
  private readonly storage: KeyValueStorage;
  private readonly owner: Owner;

  constructor(storage: KeyValueStorage, owner: Owner) {
    this.storage = storage;
    this.owner = owner;
  }

  /** Returns null when the track is absent or corrupt. */
  async readTrack(localId: string): Promise<TrackSegment[] | null> {
    const chunks = await this.readChunks(localId);
    return parseJsonOrNull(trackSchema, chunks.join(''))?.segments ?? null;
  }

  /** Includes any chunks after a corrupt or shortened one. */
  async findKeys(localId: string): Promise<string[]> {
    const keys: string[] = [];
    while (
      (await this.storage.getItem(this.getKey(localId, keys.length))) !== null
    ) {
      keys.push(this.getKey(localId, keys.length));
    }
    return keys;
  }

  /** The caller stores the entries in one transaction with the walk's record. */
  createEntries(
    localId: string,
    track: readonly TrackSegment[],
  ): Record<string, string> {
    const json = JSON.stringify({ formatVersion: 1, segments: track });
    const entries: Record<string, string> = {};
    for (let index = 0; index * CHUNK_LENGTH <= json.length; index++) {
      entries[this.getKey(localId, index)] = json.slice(
        index * CHUNK_LENGTH,
        (index + 1) * CHUNK_LENGTH,
      );
    }
    return entries;
  }

  private async readChunks(localId: string): Promise<string[]> {
    const chunks: string[] = [];
    do {
      chunks.push(
        (await this.storage.getItem(this.getKey(localId, chunks.length))) ?? '',
      );
    } while (chunks[chunks.length - 1].length === CHUNK_LENGTH);
    return chunks;
  }

  private getKey(localId: string, chunkIndex: number): string {
    return `${this.owner.keyPrefix}track/${localId}/${chunkIndex}`;
  }
}
