import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../preferences/usePreferences';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PrayerModePicker } from './PrayerModePicker';
import { PrayerSettingsForm } from './PrayerSettingsForm';

export function PrayWithSection(): ReactElement {
  const { t } = useTranslation();
  const { speaksPrayers } = usePreferences();
  const [showsSettings, setShowsSettings] = useState(false);
  const closeSettings = (): void => setShowsSettings(false);
  const heading = t(speaksPrayers ? 'prayer.speech.on' : 'prayer.speech.off');

  return (
    <View style={styles.section}>
      <AppText variant="label">{t('prayer.modes.title')}</AppText>
      <PrayerModePicker
        trailing={
          <Touchable
            accessibilityLabel={t('prayer.guide.settings', { heading })}
            onPress={() => setShowsSettings(true)}
            style={styles.settingsButton}
          >
            <Icon
              name={speaksPrayers ? 'volume-high' : 'volume-off'}
              color="primary"
              size={20}
            />
            <AppText variant="label" color="primary">
              {heading}
            </AppText>
          </Touchable>
        }
      />
      {showsSettings && (
        <BottomSheet title={t('prayer.modes.title')} onClose={closeSettings}>
          <PrayerSettingsForm onClose={closeSettings} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: -spacing.md },
  settingsButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingHorizontal: spacing.xs,
  },
});
