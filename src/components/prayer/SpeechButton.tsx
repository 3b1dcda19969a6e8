import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { IconButton } from '../common/IconButton';

export function SpeechButton(): ReactElement {
  const { t } = useTranslation();
  const { speaksPrayers } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <IconButton
      icon={speaksPrayers ? 'volume-high' : 'volume-off'}
      color="onBrandSurface"
      accessibilityLabel={t(
        speaksPrayers ? 'prayer.speech.turnOff' : 'prayer.speech.turnOn',
      )}
      onPress={() => updatePreferences({ speaksPrayers: !speaksPrayers })}
    />
  );
}
