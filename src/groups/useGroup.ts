import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import type { Group } from '../api/generated';
import {
  useCommunityQuery,
  type CommunityQueryResult,
} from '../community/useCommunityQuery';
import { useRuntime } from '../context/RuntimeContext';
import { listCurrentClaims } from './progress';
import { createProgressQuery, type ProgressCopy } from './queries';
import { decodeStreets, type StreetNetwork } from './streetNetwork';
import {
  createStreetList,
  type StreetList,
  type StreetProgress,
} from './streets';
import { useGroups } from './useGroups';
import { useManualCompletions } from './useManualCompletions';
import { useSlicedQuery } from './useSlicedQuery';

export interface GroupView {
  /** Its totals include the queued manual completions. */
  group: Group | undefined;
  streetList: StreetList | undefined;
  result: CommunityQueryResult<unknown>;
  /** True when the group was deleted, or the user is no longer a member. */
  isMissing: boolean;
}

function getNetworkKey({ id, geometry_version }: Group): string {
  return `${id}/${geometry_version}`;
}

function useNetwork(group: Group | undefined): UseQueryResult<StreetNetwork> {
  const { geometries, refreshGroups } = useRuntime().groups;
  return useSlicedQuery(
    ['streetNetwork', group && getNetworkKey(group)],
    group &&
      (async slicer => {
        const geometry = await geometries.loadGeometry(group);
        if (geometry.version !== group.geometry_version) {
          void refreshGroups();
        }
        return {
          key: getNetworkKey({ ...group, geometry_version: geometry.version }),
          streets: await decodeStreets(geometry, slicer),
        };
      }),
  );
}

function useStreetList(
  copy: ProgressCopy | undefined,
  network: StreetNetwork | undefined,
): StreetList | undefined {
  const { clock } = useRuntime().services;
  const { queuedChanges } = useManualCompletions(copy?.group.id ?? '');
  let progress: StreetProgress | undefined;
  // The bitsets index one version of the geometry.
  if (copy && network?.key === getNetworkKey(copy.group)) {
    const { group, sentChanges = [], ...bitsets } = copy;
    progress = {
      ...bitsets,
      ownClaims: listCurrentClaims(group, clock.getTimeMs()),
      changes: [...sentChanges, ...queuedChanges],
    };
  }
  return useSlicedQuery(
    ['streetList', network?.key, progress],
    network &&
      progress &&
      (slicer => createStreetList(network, progress, slicer)),
  ).data;
}

/** Returns a group with its streets, from the stored copy when there is no connection. */
export function useGroup(groupId: string | null): GroupView {
  const listedGroup = useGroups().groups.find(({ id }) => id === groupId);
  const result = useCommunityQuery(
    createProgressQuery(groupId ?? ''),
    groupId !== null,
  );
  const copy = result.snapshot?.data;
  const { data: network, failureReason, refetch } = useNetwork(copy?.group);
  const latestStreetList = useStreetList(copy, network);
  // Without `copy`, the list can only be that of an earlier `groupId`.
  const streetList = copy && latestStreetList;
  const group = copy?.group ?? listedGroup;
  const networkFailure = failureReason && {
    error: failureReason,
    retryRequest: refetch,
  };

  return {
    group: group && { ...group, ...streetList?.totals },
    streetList,
    result: { ...result, failure: result.failure ?? networkFailure },
    isMissing: hasErrorCode(result.failure?.error, 'not_found'),
  };
}
