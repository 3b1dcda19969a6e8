import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../styles/theme';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';
import { UnsentWithdrawalBanner } from '../account/UnsentWithdrawalBanner';
import { Banner } from '../common/Banner';
import { DownloadNotice } from './DownloadNotice';

export function HistoryNotices(): ReactElement {
  const { t } = useTranslation();
  const isExpired = useSession().status === 'expired';
  const isOnline = useStore(useRuntime().services.isOnline);
  const { walks, unreadableCount } = useWalkHistory();
  const queuedCount = walks.filter(walk => walk.syncState === 'queued').length;

  return (
    <View style={styles.notices}>
      <SessionExpiredBanner />
      <UnsentWithdrawalBanner />
      {queuedCount > 0 && !isOnline && !isExpired && (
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
      {walks.length > 0 && <DownloadNotice />}
      {/* Adds a gap below the last notice, and none when there is no notice. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
