import { v4 as createUuid } from 'uuid';
import type { WalkUpload } from '../api/generated';
import type { WalkRecord } from './storedWalk';

type GroupSync = WalkRecord['groupSync'];

export function mayBeCounted({ walk, groupSync }: WalkRecord): boolean {
  return walk.groupIds.length > 0 || !!groupSync.pendingChange?.mayBeCounted;
}

/** Returns whether the upload of `record` takes its streets back from a group. */
export function hasPendingGroupWithdrawal(record: WalkRecord): boolean {
  return record.walk.groupIds.length === 0 && mayBeCounted(record);
}

/** Queues the user's choice. Empty `groupIds` also keep the walk out of the groups that are joined later. */
export function applyGroupIds(
  record: WalkRecord,
  groupIds: string[] | undefined,
): WalkRecord {
  if (groupIds === undefined) {
    return record;
  }
  const { withdrawalIds } = record.groupSync;
  return {
    ...record,
    walk: { ...record.walk, groupIds },
    groupSync: {
      withdrawalIds:
        groupIds.length > 0 ? withdrawalIds : [...withdrawalIds, createUuid()],
      pendingChange: { id: createUuid(), mayBeCounted: mayBeCounted(record) },
    },
    pendingUpload: {
      sharingChangedAtMs: null,
      ...record.pendingUpload,
      errorCode: null,
    },
  };
}

export function serializeGroupIds({
  walk: { groupIds },
  groupSync: { withdrawalIds, pendingChange },
}: WalkRecord): Partial<WalkUpload> {
  if (pendingChange === null) {
    return {};
  }
  return groupIds.length > 0
    ? { group_ids: groupIds, known_group_withdrawal_ids: withdrawalIds }
    : { group_ids: [], group_withdrawal_id: withdrawalIds.at(-1) };
}

/** Keeps a change that was made after `sentSync` was sent. */
export function acknowledgeGroupSync(
  groupSync: GroupSync,
  sentSync: GroupSync,
): GroupSync {
  return groupSync.pendingChange?.id === sentSync.pendingChange?.id
    ? { ...groupSync, pendingChange: null }
    : groupSync;
}

export function requeueGroupSync({ walk, groupSync }: WalkRecord): GroupSync {
  const hasChoice = walk.groupIds.length + groupSync.withdrawalIds.length > 0;
  return hasChoice
    ? { ...groupSync, pendingChange: { id: createUuid(), mayBeCounted: true } }
    : groupSync;
}
