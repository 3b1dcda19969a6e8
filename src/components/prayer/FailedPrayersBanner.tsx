import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useStoreSelector } from '../../hooks/useStore';
import { spacing } from '../../styles/theme';
import { Banner } from '../common/Banner';

export function FailedPrayersBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { prayerList } = useRuntime();
  const count = useStoreSelector(prayerList, state => state.failedCount);
  const retryAction = useAction(prayerList.retryFailedPrayers);

  return count === 0 ? null : (
    <Banner
      icon="cloud-alert-outline"
      tone="error"
      message={t('prayer.list.failed', { count })}
      action={{ label: t('common.retry'), onPress: retryAction.runAction }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
