import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useSession } from '../../hooks/useSession';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import { spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

export function HistoryNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { walkHistory, syncQueue, services } = useRuntime();
  const isExpired = useSession().status === 'expired';
  const isOnline = useStore(services.isOnline);
  const unreadableCount = useStoreSelector(
    walkHistory,
    state => state.unreadableCount,
  );
  const progress = useStoreSelector(syncQueue, state => state.downloadProgress);

  if (!isExpired && unreadableCount === 0 && progress === null) {
    return null;
  }
  return (
    <View style={styles.notices}>
      <SessionExpiredBanner />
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
