import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { spacing } from '../../styles/theme';
import { Banner } from '../common/Banner';

/** Explains why a walk's prayer is not spoken, or is not from the list that was chosen. */
export function GuideNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prayerGuide, prayerList, services } = useRuntime();
  const speechProblem = useStore(prayerGuide.speechProblem);
  const { prayerMode } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const isListEmpty = useStoreSelector(
    prayerList,
    ({ prayers, isLoading }) => prayers.length === 0 && !isLoading,
  );

  if (speechProblem === 'noVoice') {
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => services.permissions.openSettings('speech'),
    };
    return (
      <Banner
        icon="account-voice-off"
        title={t('prayer.speech.noVoice.title')}
        message={t(`prayer.speech.noVoice.${services.platform}`)}
        action={services.platform === 'android' ? settingsAction : undefined}
        style={styles.banner}
      />
    );
  }
  if (speechProblem === 'noHeadphones') {
    return (
      <Banner
        icon="headphones"
        message={t('prayer.speech.noHeadphones')}
        action={{
          label: t('prayer.speech.useSpeaker'),
          onPress: () => updatePreferences({ allowsListOnSpeaker: true }),
        }}
        style={styles.banner}
      />
    );
  }
  return prayerMode === 'myList' && isListEmpty ? (
    <Banner
      icon="hands-pray"
      message={t('prayer.guide.emptyList')}
      action={{
        label: t('prayer.add.title'),
        onPress: () => navigation.navigate('AddPrayers'),
      }}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.xs } });
