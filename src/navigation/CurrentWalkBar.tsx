import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createStylesHook } from '../context/ThemeContext';
import { useRecorderStatus } from '../recording/useRecorderStatus';
import { sizes, spacing } from '../styles/theme';

const STATUS_ICONS = {
  active: 'record-circle-outline',
  paused: 'pause-circle-outline',
  finished: 'flag-checkered',
} as const;

/** Leads back to an unsaved walk from every tab. */
export function CurrentWalkBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useRecorderStatus();

  if (status === 'idle') {
    return null;
  }
  const label = t(`common.runningWalk.${status}`);
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('common.runningWalk.return')}
      onPress={() => navigation.navigate('CurrentWalk')}
      style={styles.bar}
    >
      <Icon name={STATUS_ICONS[status]} color="onPrimary" />
      <AppText
        variant="bodyStrong"
        color="onPrimary"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.primary,
    },
    label: { flex: 1 },
  }),
);
