import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaderboardPeriod } from '../../api/generated';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';

const PERIODS: LeaderboardPeriod[] = ['week', 'month', 'all'];

interface PeriodPickerProps {
  period: LeaderboardPeriod;
  onChange(period: LeaderboardPeriod): void;
}

export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('community.leaderboard.period')}>
      {PERIODS.map(option => (
        <Chip
          key={option}
          label={t(`community.leaderboard.periods.${option}`)}
          isSelected={option === period}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}
