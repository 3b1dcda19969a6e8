import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { Services } from '../services';
import { logError } from '../utils/logError';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import { COMMUNITY_QUERY_KEY } from './queries';
import { removeExpiredRoutes } from './routeCache';
import type { ReadableSession } from './types';

/** A stored cache with another version is discarded. Increment it when a response changes shape. */
const FORMAT_VERSION = '1';

interface CacheDependencies extends Pick<
  Services,
  'clock' | 'isForeground' | 'storage'
> {
  queryClient: QueryClient;
  session: ReadableSession;
}

function logStorageError(error: unknown): void {
  logError('Failed to access the stored community cache', error);
}

/** Returns a function that stops persisting and removes the stored cache. */
function startPersistence(
  { queryClient, clock, isForeground, storage }: CacheDependencies,
  accountId: string,
): () => void {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    storage,
    key: `${getAccountKeyPrefix(accountId)}communityCache`,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    persister: {
      ...persister,
      async restoreClient() {
        const storedCache = await persister.restoreClient();
        // The account may have changed during the read.
        return isStopped ? undefined : storedCache;
      },
    },
    dehydrateOptions: {
      // The default would drop the last copy of a query whose refetch failed.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined &&
        matchQuery({ queryKey: COMMUNITY_QUERY_KEY }, query),
    },
  });
  const removeExpired = (): void =>
    removeExpiredRoutes(queryClient, clock.getTimeMs());
  restoration.then(removeExpired, logStorageError);
  const stopExpiry = subscribeToForegrounding(isForeground, removeExpired);

  return () => {
    isStopped = true;
    unsubscribe();
    stopExpiry();
    // Also cancels a throttled write, which could otherwise follow account deletion.
    Promise.resolve(persister.removeClient()).catch(logStorageError);
  };
}

/** Restricts the cache, in memory and in storage, to the current account. */
export function connectCachePersistence(dependencies: CacheDependencies): void {
  const { queryClient, session } = dependencies;
  let accountId: string | undefined;
  let stopPersistence: (() => void) | undefined;

  session.subscribe(() => {
    const nextAccountId = session.getState().profile?.id;
    if (nextAccountId === accountId) {
      return;
    }
    accountId = nextAccountId;
    stopPersistence?.();
    queryClient.clear();
    stopPersistence = accountId
      ? startPersistence(dependencies, accountId)
      : undefined;
  });
}
