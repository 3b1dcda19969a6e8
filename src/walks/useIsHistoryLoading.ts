import { useRuntime } from '../context/RuntimeContext';
import { useStoreSelector } from '../hooks/useStore';
import { useWalkHistory } from './useWalkHistory';

/** Returns whether the walks are being read from storage, or downloaded for the first time. */
export function useIsHistoryLoading(): boolean {
  const { isLoading, isDownloadPending } = useWalkHistory();
  const isDownloading = useStoreSelector(
    useRuntime().syncQueue,
    ({ isSyncing }) => isSyncing && isDownloadPending,
  );
  return isLoading || isDownloading;
}
