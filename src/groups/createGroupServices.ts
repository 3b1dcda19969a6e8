import { matchQuery, type QueryKey } from '@tanstack/react-query';
import type { AccountServices } from '../account/createAccountServices';
import type { Groups } from '../api/generated';
import { editCopies } from '../community/cacheEdits';
import type { CommunityServices } from '../community/createCommunityServices';
import { createThrottledRefresh } from '../community/liveRefresh';
import {
  createQueryOptions,
  type CommunityQuery,
  type Snapshot,
} from '../community/queries';
import type { Services } from '../services';
import { formatLocalDate } from '../utils/format';
import { logError } from '../utils/logError';
import { getPhase } from './dates';
import { GeometryStorage } from './GeometryStorage';
import type { CompletionCollectionType } from './manualCompletions';
import {
  CONTRIBUTIONS_QUERY_KEY,
  createProgressQuery,
  GROUPS_QUERY,
  INVITATION_QUERY_KEY,
  MEMBERS_QUERY_KEY,
  PROGRESS_QUERY_KEY,
  type ProgressCopy,
} from './queries';

/** A copy that is newer, and that no change has invalidated, is not fetched again in advance. */
const PREFETCH_STALE_TIME_MS = 60_000;

export interface GroupServices {
  geometries: GeometryStorage;
  /** Resolves once the open screens' data is fetched again, or has failed. */
  refreshGroups(): Promise<void>;
}

interface GroupDependencies extends Pick<
  AccountServices,
  'api' | 'activeOwner'
> {
  services: Services;
  community: CommunityServices;
  manualCompletions: CompletionCollectionType;
}

/** Keeps a copy of each group's streets and progress on the phone, for a walk without a connection. */
export function createGroupServices({
  services: { clock, storage },
  community: { queryClient, connection },
  api,
  activeOwner,
  manualCompletions,
}: GroupDependencies): GroupServices {
  const geometries = new GeometryStorage(storage, { api, activeOwner });

  function prefetchCopy<Data>(query: CommunityQuery<Data>): Promise<void> {
    return queryClient.prefetchQuery({
      ...createQueryOptions(query, api, clock),
      staleTime: PREFETCH_STALE_TIME_MS,
    });
  }

  async function storeCopies({ groups }: Groups): Promise<void> {
    queryClient.removeQueries({
      queryKey: PROGRESS_QUERY_KEY,
      type: 'inactive',
      predicate: ({ queryKey }) =>
        !groups.some(({ id }) => queryKey.includes(id)),
    });
    const today = formatLocalDate(clock.getTimeMs());
    const currentGroups = groups.filter(
      group => getPhase(group, today) !== 'ended',
    );
    await Promise.all([
      geometries.syncGeometries(currentGroups),
      ...currentGroups.map(({ id }) => prefetchCopy(createProgressQuery(id))),
    ]);
  }

  async function refreshGroups(): Promise<void> {
    const refetches = [
      queryClient.invalidateQueries({ queryKey: GROUPS_QUERY.queryKey }),
      ...[PROGRESS_QUERY_KEY, MEMBERS_QUERY_KEY, CONTRIBUTIONS_QUERY_KEY].map(
        queryKey => queryClient.refetchQueries({ queryKey, type: 'active' }),
      ),
    ];
    // Not awaited: without a connection, it stays pending until there is one.
    void prefetchCopy(GROUPS_QUERY);
    await Promise.all(refetches);
  }

  function invalidateCopies(queryKey: QueryKey): void {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  // The server limits the look-ups of codes.
  queryClient.setQueryDefaults(INVITATION_QUERY_KEY, { staleTime: Infinity });

  queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      matchQuery({ queryKey: GROUPS_QUERY.queryKey }, event.query)
    ) {
      const snapshot: Snapshot<Groups> = event.query.state.data;
      storeCopies(snapshot.data).catch(error =>
        logError('Failed to store the streets of the groups', error),
      );
    }
  });

  const requestRefresh = createThrottledRefresh(async () => {
    // The interval can outlast a session.
    if (!activeOwner.getState().isGuest) {
      await refreshGroups();
    }
  });
  connection.addListener(event => {
    if (event.type === 'groups_changed') {
      event.group_ids.forEach(id =>
        invalidateCopies(createProgressQuery(id).queryKey),
      );
      requestRefresh();
    } else if (event.type === 'connected') {
      // Changes that were made while disconnected are not announced.
      invalidateCopies(PROGRESS_QUERY_KEY);
      requestRefresh();
    }
  });

  manualCompletions.setSentListener(async change => {
    await editCopies<ProgressCopy>(
      queryClient,
      createProgressQuery(change.groupId).queryKey,
      copy => ({ ...copy, sentChanges: [...(copy.sentChanges ?? []), change] }),
    );
    requestRefresh();
  });

  return { geometries, refreshGroups };
}
