import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

const DISTANCE_UNITS = ['km', 'mi'] as const;
const THEME_MODES = ['system', 'light', 'dark'] as const;

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <RowGroup title={t('profile.settings.title')}>
      <SwitchRow
        icon="hands-pray"
        title={t('profile.settings.prompts')}
        subtitle={t('profile.settings.promptsSubtitle')}
        value={preferences.showsPrayerPrompts}
        onChange={showsPrayerPrompts =>
          updatePreferences({ showsPrayerPrompts })
        }
      />
      <View style={styles.choice}>
        <AppText>{t('profile.settings.units')}</AppText>
        <SegmentedControl
          options={DISTANCE_UNITS.map(value => ({
            value,
            label: t(`profile.settings.${value}`),
          }))}
          value={preferences.distanceUnit}
          onChange={distanceUnit => updatePreferences({ distanceUnit })}
        />
      </View>
      <View style={styles.choice}>
        <AppText>{t('profile.settings.theme')}</AppText>
        <SegmentedControl
          options={THEME_MODES.map(value => ({
            value,
            label: t(`profile.settings.${value}`),
          }))}
          value={preferences.themeMode}
          onChange={themeMode => updatePreferences({ themeMode })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choice: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
