import { ApiError, hasErrorCode } from '../api/ApiError';
import {
  calculateUploadTimeoutMs,
  type ApiClient,
} from '../api/createApiClient';
import {
  deleteWalk,
  upsertWalk,
  type Walk,
  type WalkUpload,
} from '../api/generated';
import {
  formatTimestamp,
  serializeAdjustment,
  serializeMarker,
  serializeSegment,
} from '../api/walkConversion';
import {
  MAX_FOCUS_LENGTH,
  MAX_MARKER_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from '../config/limits';
import type { PendingChange } from '../offline/collection';
import { serializePendingTimes } from '../offline/fieldEdits';
import { isPermanentError } from '../offline/syncErrors';
import { sanitizeText } from '../utils/sanitizeText';
import { hasPendingGroupWithdrawal, serializeGroupIds } from './groupSync';
import type { WalkRecord } from './storedWalk';
import { createDeletionUpdate, readOrDownloadTrack } from './walkDownloads';
import { overlayFields, type WalkContent } from './walkFields';
import { acknowledgeUpload, mergeServerWalk } from './walkMerge';
import { getSharingChangeTimeMs, setUploadError } from './walkRecord';
import type { WalkRepository } from './WalkRepository';

const EMPTY_CONTENT: WalkContent = { focus: null, note: null, markers: [] };

function getSharingEffect(record: WalkRecord): PendingChange['privacyEffect'] {
  if (getSharingChangeTimeMs(record) === null) {
    return 'none';
  }
  return record.walk.isShared ? 'publishes' : 'withdraws';
}

function getPrivacyEffect(record: WalkRecord): PendingChange['privacyEffect'] {
  return hasPendingGroupWithdrawal(record)
    ? 'withdraws'
    : getSharingEffect(record);
}

/** A withdrawal is sent even when nothing may be published, so a share stays for the next upload. */
function omitDeferredShare(record: WalkRecord): WalkRecord {
  const isDeferred =
    hasPendingGroupWithdrawal(record) &&
    getSharingEffect(record) === 'publishes';
  const pendingUpload = { sharingChangedAtMs: null, errorCode: null };
  return isDeferred ? { ...record, pendingUpload } : record;
}

function serializeSharing(record: WalkRecord): Partial<WalkUpload> {
  switch (getSharingEffect(record)) {
    case 'publishes':
      return {
        shared: true,
        known_withdrawal_ids: record.withdrawalIds ?? undefined,
      };
    case 'withdraws':
      return { shared: false, withdrawal_id: record.withdrawalIds?.at(-1) };
    case 'none':
      return {};
  }
}

function createUpload(
  record: WalkRecord,
  { focus, note, markers }: WalkContent,
): WalkUpload {
  const latestEditMs = Math.max(
    record.walk.endedAtMs,
    ...Object.values(record.edits.timesMs),
  );
  return {
    focus: sanitizeText(focus, MAX_FOCUS_LENGTH),
    note: sanitizeText(note, MAX_NOTE_LENGTH),
    markers: markers.map(marker => ({
      ...serializeMarker(marker),
      text: sanitizeText(marker.text, MAX_MARKER_TEXT_LENGTH),
    })),
    ...serializeAdjustment(record.walk.adjustment),
    field_updated_at: serializePendingTimes(record.edits),
    updated_at: formatTimestamp(getSharingChangeTimeMs(record) ?? latestEditMs),
    ...serializeSharing(record),
    ...serializeGroupIds(record),
  };
}

async function putWalk(
  api: ApiClient,
  localId: string,
  body: WalkUpload,
): Promise<Walk> {
  const { data } = await upsertWalk({
    client: api,
    path: { local_id: localId },
    query: { include_track: false },
    body,
    timeout: calculateUploadTimeoutMs(body),
  });
  return data;
}

/** Sends only the pending fields, unless the server lacks the walk. */
async function uploadRecord(
  api: ApiClient,
  repository: WalkRepository,
  record: WalkRecord,
): Promise<Walk> {
  const { walk, edits, serverScore } = record;
  if (serverScore) {
    try {
      const content = overlayFields(EMPTY_CONTENT, walk, edits.pendingFields);
      return await putWalk(api, walk.localId, createUpload(record, content));
    } catch (error) {
      // A server that was restored from a backup asks for `segments`.
      if (!(error instanceof ApiError && error.field === 'segments')) {
        throw error;
      }
    }
  }
  const track = await readOrDownloadTrack(api, repository, walk.localId);
  return putWalk(api, walk.localId, {
    ...createUpload(record, walk),
    source: walk.source,
    time_zone: walk.timeZone,
    segments: track.map(serializeSegment),
  });
}

/** Rejects when the upload should be retried. A permanent failure is stored with the walk. */
async function sendRecord(
  api: ApiClient,
  repository: WalkRepository,
  queuedRecord: WalkRecord,
): Promise<void> {
  const sentRecord = omitDeferredShare(queuedRecord);
  const { localId } = sentRecord.walk;
  try {
    const serverWalk = await uploadRecord(api, repository, sentRecord);
    await repository.updateRecord(localId, record =>
      mergeServerWalk(acknowledgeUpload(record, sentRecord), serverWalk),
    );
  } catch (error) {
    if (hasErrorCode(error, 'walk_deleted')) {
      await repository.updateWalks([createDeletionUpdate(localId)]);
    } else if (isPermanentError(error)) {
      // A record that was edited during the request is sent again.
      await repository.updateRecord(localId, record =>
        record === queuedRecord ? setUploadError(record, error.code) : record,
      );
    } else {
      throw error;
    }
  }
}

async function sendDeletion(
  api: ApiClient,
  repository: WalkRepository,
  localId: string,
): Promise<void> {
  try {
    await deleteWalk({ client: api, path: { local_id: localId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
  await repository.updateWalks([
    {
      localId,
      getNextValue: stored =>
        stored?.kind === 'tombstone'
          ? { ...stored, pendingDeletion: null }
          : stored,
    },
  ]);
}

export function listWalkUploads(repository: WalkRepository): PendingChange[] {
  return repository.listPendingIds().map(localId => {
    const stored = repository.findWalk(localId);
    if (stored?.kind === 'walk') {
      return {
        id: localId,
        privacyEffect: getPrivacyEffect(stored),
        withdrawsFrom: {
          community: getSharingEffect(stored) === 'withdraws',
          groups: hasPendingGroupWithdrawal(stored),
        },
        isRefused: stored.pendingUpload?.errorCode !== null,
        sendChange: api => sendRecord(api, repository, stored),
      };
    }
    const deletion =
      stored?.kind === 'tombstone' ? stored.pendingDeletion : null;
    const { mayBeShared, mayBeCounted } = deletion ?? {};
    return {
      id: localId,
      privacyEffect: mayBeShared || mayBeCounted ? 'withdraws' : 'none',
      withdrawsFrom: { community: mayBeShared, groups: mayBeCounted },
      isRefused: false,
      sendChange: api => sendDeletion(api, repository, localId),
    };
  });
}
