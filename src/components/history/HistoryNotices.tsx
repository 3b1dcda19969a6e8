import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useSession } from '../../account/useSession';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

export function HistoryNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { syncQueue, services } = useRuntime();
  const isExpired = useSession().status === 'expired';
  const isOnline = useStore(services.isOnline);
  const { walks, unreadableCount } = useWalkHistory();
  const progress = useStoreSelector(syncQueue, state => state.downloadProgress);
  const queuedCount = walks.filter(walk => walk.syncState === 'queued').length;
  const isUploadDelayed = queuedCount > 0 && !isOnline && !isExpired;

  if (!isExpired && !isUploadDelayed && unreadableCount === 0 && !progress) {
    return null;
  }
  return (
    <View style={styles.notices}>
      <SessionExpiredBanner />
      {isUploadDelayed && (
        <Banner
          icon="cloud-off-outline"
          tone="primary"
          message={t('history.queuedOffline', { count: queuedCount })}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="file-alert-outline"
          message={t('history.unreadable', { count: unreadableCount })}
        />
      )}
      {progress && (
        <Card accessible>
          <AppText variant="label">
            {t('history.downloading', {
              downloaded: formatInteger(progress.downloadedCount),
              total: formatInteger(progress.totalCount),
            })}
          </AppText>
          <ProgressBar
            fraction={progress.downloadedCount / progress.totalCount}
          />
          {!isOnline && (
            <AppText variant="caption" color="textMuted">
              {t('history.downloadWaiting')}
            </AppText>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, marginBottom: spacing.md },
});
