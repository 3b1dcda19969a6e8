import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import {
  getDataExport,
  requestDataExport,
  type DataExport,
} from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';
import { useStoreSelector } from '../hooks/useStore';

const QUERY_KEY = ['dataExport'];
const POLL_INTERVAL_MS = 2000;

interface DataExportResult {
  /** Undefined while the current state is unknown. */
  dataExport: DataExport | undefined;
  error: Error | null;
  /** True when the export lacks changes that the last sync could not send. */
  hasUnsentChanges: boolean;
  reloadExport(): Promise<void>;
  requestExport(): Promise<void>;
}

/**
 * Polls the export while the server prepares it. The server discards an export
 * when it receives a change, so the state is also read after each sync.
 */
export function useDataExport(): DataExportResult {
  const { api, syncQueue, unsentChanges } = useRuntime();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isSyncing = useStoreSelector(syncQueue, state => state.isSyncing);
  const hasChanges = useStoreSelector(unsentChanges, ({ count }) => count > 0);

  useFocusEffect(
    useCallback(() => {
      void syncQueue.flushSyncQueue();
    }, [syncQueue]),
  );

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await getDataExport({ client: api })).data,
    enabled: isFocused && !isSyncing,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && POLL_INTERVAL_MS,
    // Offline, the request must fail rather than pause behind the skeleton.
    networkMode: 'always',
  });

  // A response that was requested before the sync would hide the sync's effect.
  useEffect(() => {
    if (isSyncing) {
      void queryClient.cancelQueries({ queryKey: QUERY_KEY });
    }
  }, [isSyncing, queryClient]);

  const isLoading = isSyncing || isFetching;
  const mayBeOutdated = data?.status === 'ready' && isLoading;

  return {
    dataExport: mayBeOutdated ? undefined : data,
    error: isLoading ? null : error,
    hasUnsentChanges: hasChanges && !isSyncing,
    async reloadExport() {
      await syncQueue.flushSyncQueue();
      await refetch();
    },
    async requestExport() {
      await syncQueue.flushSyncQueue();
      await requestDataExport({ client: api });
      await refetch();
    },
  };
}
