import { z } from 'zod/v3';
import { deserializeAnswer, serializeAnswer } from '../../api/answerConversion';
import { hasErrorCode } from '../../api/ApiError';
import type { ApiClient } from '../../api/createApiClient';
import {
  deletePrayer,
  listPrayerChanges,
  upsertPrayer,
  type Prayer as ServerPrayer,
  type PrayerUpload,
} from '../../api/generated';
import { formatTimestamp } from '../../api/walkConversion';
import type { PendingChange } from '../../offline/collection';
import {
  acknowledgeEdits,
  mergeServerTimes,
  NO_EDITS,
  serializePendingTimes,
} from '../../offline/fieldEdits';
import type { PersistedStore } from '../../offline/persistedStore';
import { isPermanentError } from '../../offline/syncErrors';
import type { Prayer } from '../../types/prayer';
import { isJsonEqual } from '../../utils/isJsonEqual';
import {
  createPrayerRecord,
  createTombstone,
  PRAYER_FIELDS,
  type PrayerRecord,
  type StoredPrayer,
} from './prayerRecord';
import type { PrayerRepository } from './PrayerRepository';

export const prayerFeedSchema = z.object({
  formatVersion: z.literal(1).default(1),
  cursor: z.string().nullable().default(null),
});

function deserializePrayer(prayer: ServerPrayer): Prayer {
  return {
    id: prayer.id,
    text: prayer.text,
    sortKey: prayer.sort_key,
    answer: prayer.answer && deserializeAnswer(prayer.answer),
    createdAtMs: Date.parse(prayer.created_at),
  };
}

function createUpload({ prayer, edits }: PrayerRecord): PrayerUpload {
  return {
    text: prayer.text,
    sort_key: prayer.sortKey,
    answer: prayer.answer && serializeAnswer(prayer.answer),
    created_at: formatTimestamp(prayer.createdAtMs),
    field_updated_at: serializePendingTimes(edits),
  };
}

/** Returns `serverPrayer` overlaid with the pending edits of `stored`. The server resolves conflicts. */
function mergeServerPrayer(
  stored: StoredPrayer | undefined,
  serverPrayer: ServerPrayer,
): StoredPrayer {
  if (stored?.kind === 'tombstone') {
    return stored;
  }
  let prayer = deserializePrayer(serverPrayer);
  const edits = mergeServerTimes(
    stored?.edits ?? NO_EDITS,
    serverPrayer.field_updated_at,
  );
  if (!stored) {
    return { ...createPrayerRecord(prayer), edits, syncState: 'synced' };
  }
  for (const { property, field } of PRAYER_FIELDS) {
    if (edits.pendingFields.includes(field)) {
      prayer = { ...prayer, [property]: stored.prayer[property] };
    }
  }
  return isJsonEqual(prayer, stored.prayer)
    ? { ...stored, edits }
    : { ...stored, edits, prayer };
}

/** Keeps the edits that were made during the upload of `sentRecord` queued. */
function acknowledgeUpload(
  record: PrayerRecord,
  sentRecord: PrayerRecord,
): PrayerRecord {
  const edits = acknowledgeEdits(record.edits, sentRecord.edits);
  const syncState = edits.pendingFields.length > 0 ? 'queued' : 'synced';
  return { ...record, edits, syncState };
}

/** Rejects when the upload should be retried. A permanent failure is stored with the prayer. */
async function sendRecord(
  api: ApiClient,
  repository: PrayerRepository,
  sentRecord: PrayerRecord,
): Promise<void> {
  const { id } = sentRecord.prayer;
  try {
    const { data } = await upsertPrayer({
      client: api,
      path: { id },
      body: createUpload(sentRecord),
    });
    await repository.updatePrayer(id, stored =>
      stored?.kind === 'prayer'
        ? mergeServerPrayer(acknowledgeUpload(stored, sentRecord), data)
        : stored,
    );
  } catch (error) {
    if (hasErrorCode(error, 'prayer_deleted')) {
      await repository.updatePrayer(id, () => createTombstone('synced'));
    } else if (isPermanentError(error)) {
      // A record that was edited during the request is sent again.
      await repository.updatePrayer(id, stored =>
        stored === sentRecord ? { ...sentRecord, syncState: 'failed' } : stored,
      );
    } else {
      throw error;
    }
  }
}

async function sendDeletion(
  api: ApiClient,
  repository: PrayerRepository,
  id: string,
): Promise<void> {
  await deletePrayer({ client: api, path: { id } });
  await repository.updatePrayer(id, () => createTombstone('synced'));
}

export function listPrayerUploads(
  repository: PrayerRepository,
): PendingChange[] {
  return repository.listUnsyncedRecords().map(([id, stored]) => ({
    id,
    privacyEffect: 'none',
    isRefused: stored.syncState === 'failed',
    sendChange: api =>
      stored.kind === 'prayer'
        ? sendRecord(api, repository, stored)
        : sendDeletion(api, repository, id),
  }));
}

/** Applies the next page of the change feed, and returns whether more follow. A corrupt record restarts the feed. */
export async function downloadPrayerPage(
  api: ApiClient,
  repository: PrayerRepository,
  feed: PersistedStore<z.infer<typeof prayerFeedSchema>>,
): Promise<boolean> {
  const corruptIds = repository
    .listIds()
    .filter(id => !repository.findPrayer(id));
  if (corruptIds.length > 0) {
    await feed.updateState({ cursor: null });
    await repository.removePrayers(corruptIds);
  }

  const { cursor } = feed.getState();
  const { data: page } = await listPrayerChanges({
    client: api,
    query: { cursor: cursor ?? undefined },
  });
  await repository.updatePrayers(() => [
    ...page.prayers.map(prayer => ({
      id: prayer.id,
      getNextValue: (stored?: StoredPrayer) =>
        mergeServerPrayer(stored, prayer),
    })),
    ...page.deleted_ids.map(id => ({
      id,
      getNextValue: () => createTombstone('synced'),
    })),
  ]);
  // The cursor is stored last, so a kill repeats the page and skips nothing.
  if (page.next_cursor !== cursor) {
    await feed.updateState({ cursor: page.next_cursor });
  }
  return page.has_more;
}
