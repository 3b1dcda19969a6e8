import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import type { SyncState } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const ICONS: Record<SyncState, IconName> = {
  local: 'cellphone',
  queued: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
  failed: 'cloud-alert-outline',
};

export function SyncStateLabel({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement {
  const { t } = useTranslation();
  const color = syncState === 'failed' ? 'error' : 'textMuted';
  return (
    <View style={styles.row}>
      <Icon name={ICONS[syncState]} color={color} size={16} />
      <AppText variant="small" color={color}>
        {t(`history.syncState.${syncState}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
