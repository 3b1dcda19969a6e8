import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useForegroundStore } from '../../hooks/useForegroundStore';
import { usePreferences } from '../../preferences/usePreferences';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { GuideNotice } from './GuideNotice';
import { PrayerStepView } from './PrayerStepView';
import { SpeechButton } from './SpeechButton';

interface PrayerPanelProps {
  focus: string | null;
  onMinimize(): void;
  onOpenSettings(): void;
}

/** The top of Active walk: the focus and the current prayer. */
export const PrayerPanel = memo(
  ({ focus, onMinimize, onOpenSettings }: PrayerPanelProps): ReactElement => {
    const { t } = useTranslation();
    const styles = useStyles();
    const step = useForegroundStore(useRuntime().prayerGuide);
    const { prayerMode } = usePreferences();
    const heading = focus ?? t(`prayer.modes.${prayerMode}.name`);

    return (
      <View style={styles.panel}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-down"
            color="onBrandSurface"
            accessibilityLabel={t('walk.active.minimize')}
            onPress={onMinimize}
          />
          <Touchable
            accessibilityLabel={t('prayer.guide.settings', { heading })}
            onPress={onOpenSettings}
            style={styles.heading}
          >
            <AppText
              variant="label"
              color="brandGold"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.headingText}
            >
              {heading}
            </AppText>
            <Icon name="tune-variant" color="brandGold" size={18} />
          </Touchable>
          {step ? <SpeechButton /> : <View style={styles.spacer} />}
        </View>
        {step && <PrayerStepView step={step} />}
        <GuideNotice />
      </View>
    );
  },
);

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    panel: {
      zIndex: 1,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.sm,
      borderBottomLeftRadius: radii.sheet,
      borderBottomRightRadius: radii.sheet,
      backgroundColor: colors.brandSurface,
    },
    header: { flexDirection: 'row' },
    heading: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    headingText: { flexShrink: 1 },
    spacer: { width: sizes.touchTarget },
  }),
);
