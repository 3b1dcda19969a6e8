import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { TextLink } from '../common/TextLink';

/** Shown wherever a figure or a result depends on walks that have not all arrived. */
export function DownloadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { services, syncQueue } = useRuntime();
  const { walks, isDownloadPending, remainingDownloadCount } = useWalkHistory();
  const { isSyncing } = useStore(syncQueue);
  const isOnline = useStore(services.isOnline);
  const canSync = useSession().status === 'signedIn' && isOnline;
  const totalCount = walks.length + remainingDownloadCount;

  if (!isDownloadPending) {
    return null;
  }
  return (
    <Card>
      {remainingDownloadCount > 0 && (
        <>
          <AppText variant="label">
            {t('history.downloading', {
              downloaded: formatInteger(walks.length),
              total: formatInteger(totalCount),
            })}
          </AppText>
          <ProgressBar fraction={walks.length / totalCount} />
        </>
      )}
      <AppText variant="caption" color="textMuted">
        {t('history.downloadIncomplete')}{' '}
        {!canSync && t('history.downloadWaiting')}
      </AppText>
      {canSync && !isSyncing && (
        <TextLink
          label={t('common.retry')}
          onPress={syncQueue.flushSyncQueue}
          style={styles.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
