import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRAYER_MODES } from '../../preferences/preferences';
import { usePreferences } from '../../preferences/usePreferences';
import { useUpdatePreferences } from '../../preferences/useUpdatePreferences';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';

/** `trailing` shares the last row of choices. */
export function PrayerModePicker({
  trailing,
}: {
  trailing?: ReactNode;
}): ReactElement {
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
      {trailing}
    </ChipGroup>
  );
}
