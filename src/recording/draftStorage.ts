import pLimit from 'p-limit';
import type { Services } from '../services';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { findKeysByPrefix, removeKeysByPrefix } from '../offline/prefixedKeys';
import {
  createDraftHeader,
  draftHeaderSchema,
  trackChunkSchema,
  type DraftHeader,
  type TrackChunk,
  type WalkDraft,
} from './draftFormat';

const KEY_PREFIX = 'draft/';

export interface DraftChanges {
  localId: string;
  /** Null when it is unchanged. */
  header: DraftHeader | null;
  chunks: TrackChunk[];
}

export interface DraftStorage {
  /** Returns the newest draft that has a readable record. */
  readDraft(): Promise<WalkDraft | null>;
  /** Writes in one transaction. After a failure, the next call includes these changes. */
  writeChanges(changes: DraftChanges): Promise<void>;
  removeDraft(localId: string): Promise<void>;
}

// Keys contain the walk's id, so a draft that could not be read is never overwritten.
function getDraftPrefix(localId: string): string {
  return `${KEY_PREFIX}${localId}/`;
}

function getHeaderKey(localId: string): string {
  return `${getDraftPrefix(localId)}header`;
}

function getChunkPrefix(localId: string): string {
  return `${getDraftPrefix(localId)}chunk/`;
}

export function createDraftStorage({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): DraftStorage {
  const enqueueWrite = pLimit(1);
  let failedEntries: Record<string, string> = {};

  async function readDraftById(localId: string): Promise<WalkDraft | null> {
    const records = await storage.getMany(
      await findKeysByPrefix(storage, getDraftPrefix(localId)),
    );
    const { [getHeaderKey(localId)]: headerJson = null, ...chunkRecords } =
      records;
    const chunks = Object.values(chunkRecords)
      .map(json => parseJsonOrNull(trackChunkSchema, json))
      .filter(chunk => chunk !== null)
      .sort((first, second) => first.index - second.index);

    const header = parseJsonOrNull(draftHeaderSchema, headerJson);
    if (header) {
      return { localId, header, chunks };
    }
    if (chunks.length === 0) {
      return null;
    }
    const { startedAtMs } = chunks[0].segments[0];
    return {
      localId,
      header: createDraftHeader(startedAtMs, clock.getTimeZone()),
      chunks,
    };
  }

  return {
    async readDraft() {
      const keys = await findKeysByPrefix(storage, KEY_PREFIX);
      const localIds = new Set(keys.map(key => key.split('/')[1]));
      const drafts = await Promise.all([...localIds].map(readDraftById));
      const [newestDraft = null] = drafts
        .filter(draft => draft !== null)
        .sort(
          (first, second) =>
            second.header.startedAtMs - first.header.startedAtMs,
        );
      return newestDraft;
    },

    writeChanges: ({ localId, header, chunks }) =>
      enqueueWrite(async () => {
        const entries = { ...failedEntries };
        if (header) {
          entries[getHeaderKey(localId)] = JSON.stringify(header);
        }
        for (const chunk of chunks) {
          entries[getChunkPrefix(localId) + chunk.index] =
            JSON.stringify(chunk);
        }
        failedEntries = entries;
        await storage.setMany(entries);
        failedEntries = {};
      }),

    removeDraft: localId =>
      enqueueWrite(async () => {
        failedEntries = {};
        await removeKeysByPrefix(storage, getDraftPrefix(localId));
      }),
  };
}
