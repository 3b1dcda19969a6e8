import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { PrayerModePicker } from './PrayerModePicker';

const INTERVALS_SECONDS = [30, 60, 120, 180, 240, 300, 600];

export function PrayerSettingsForm({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const {
    prayerMode,
    prayerIntervalSeconds,
    speaksPrayers,
    allowsListOnSpeaker,
  } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <>
      <View>
        <PrayerModePicker />
        <AppText variant="caption" color="textMuted">
          {t(`prayer.modes.${prayerMode}.description`)}
        </AppText>
      </View>
      <RowGroup>
        <SwitchRow
          icon="volume-high"
          title={t('prayer.speech.title')}
          subtitle={t('prayer.speech.subtitle')}
          value={speaksPrayers}
          onChange={value => updatePreferences({ speaksPrayers: value })}
        />
        {speaksPrayers && prayerMode === 'myList' && (
          <SwitchRow
            icon="headphones-off"
            title={t('prayer.speech.allowSpeaker')}
            subtitle={t('prayer.speech.allowSpeakerSubtitle')}
            value={allowsListOnSpeaker}
            onChange={value =>
              updatePreferences({ allowsListOnSpeaker: value })
            }
          />
        )}
      </RowGroup>
      <View>
        <AppText variant="label">{t('prayer.guide.interval')}</AppText>
        <ChipGroup label={t('prayer.guide.interval')}>
          {INTERVALS_SECONDS.map(seconds => (
            <Chip
              key={seconds}
              label={
                seconds < 60
                  ? t('prayer.guide.seconds', { seconds })
                  : formatDuration(seconds)
              }
              isSelected={seconds === prayerIntervalSeconds}
              onPress={() =>
                updatePreferences({ prayerIntervalSeconds: seconds })
              }
            />
          ))}
        </ChipGroup>
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
