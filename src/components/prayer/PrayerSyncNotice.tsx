import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../styles/theme';
import { Banner } from '../common/Banner';

export function PrayerSyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { prayerList } = useRuntime();
  const { failedCount, isDownloadPending } = useStore(prayerList);
  const retryAction = useAction(prayerList.retryFailedPrayers);

  if (failedCount > 0) {
    return (
      <Banner
        icon="cloud-alert-outline"
        tone="error"
        message={t('prayer.list.failed', { count: failedCount })}
        action={{ label: t('common.retry'), onPress: retryAction.runAction }}
        style={styles.banner}
      />
    );
  }
  return isDownloadPending ? (
    <Banner
      icon="cloud-download-outline"
      tone="primary"
      message={t('prayer.list.downloadPending')}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
