import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsHistoryLoading } from '../../walks/useIsHistoryLoading';
import { useSession } from '../../account/useSession';
import { useStore } from '../../hooks/useStore';
import { useWalkHistory } from '../../walks/useWalkHistory';
import type { IconName } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';

interface HistoryPlaceholderProps {
  skeletonHeights: readonly number[];
  /** Shown only when the server has no walks to add. */
  emptyState: { icon: IconName; title: string; message?: string };
}

/** The body of a screen that has no walks to show. */
export function HistoryPlaceholder({
  skeletonHeights,
  emptyState,
}: HistoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, syncQueue } = useRuntime();
  const { isDownloadPending } = useWalkHistory();
  const isLoading = useIsHistoryLoading();
  const isOnline = useStore(services.isOnline);
  const canRetry = useSession().status === 'signedIn' && isOnline;

  if (isLoading) {
    return <Skeleton heights={skeletonHeights} />;
  }
  if (isDownloadPending) {
    const retryAction = {
      label: t('common.retry'),
      onPress: syncQueue.flushSyncQueue,
    };
    return (
      <StatusMessage
        icon="cloud-download-outline"
        title={t('history.notDownloaded.title')}
        message={t(`history.notDownloaded.${canRetry ? 'error' : 'offline'}`)}
        action={canRetry ? retryAction : undefined}
      />
    );
  }
  return (
    <StatusMessage
      {...emptyState}
      action={{
        label: t('common.goForWalk'),
        onPress: () => navigation.navigate('Tabs', { screen: 'WalkTab' }),
      }}
    />
  );
}
