import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRAYER_MODES } from '../../preferences/preferences';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { Chip } from '../common/Chip';
import { ChipGroup } from './ChipGroup';

export function PrayerModePicker(): ReactElement {
  const { t } = useTranslation();
  const { prayerMode } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <ChipGroup label={t('prayer.modes.title')}>
      {PRAYER_MODES.map(mode => (
        <Chip
          key={mode}
          label={t(`prayer.modes.${mode}.name`)}
          isSelected={mode === prayerMode}
          onPress={() => updatePreferences({ prayerMode: mode })}
        />
      ))}
    </ChipGroup>
  );
}
