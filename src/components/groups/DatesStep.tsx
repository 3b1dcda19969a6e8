import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhase, getPresetDates, type GroupDates } from '../../groups/dates';
import { formatUnbrokenDate } from '../../groups/format';
import { useToday } from '../../hooks/useToday';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { SignedInScreen } from '../account/SignedInScreen';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { ScreenTitle } from '../common/ScreenTitle';
import { SwitchRow } from '../common/SwitchRow';
import { DateFields } from './DateFields';
import { DateSubmitButton } from './DateSubmitButton';

interface DatesStepProps {
  overline: string;
  onSubmit(dates: GroupDates, includesPastWalks: boolean): Promise<void>;
}

export function DatesStep({
  overline,
  onSubmit,
}: DatesStepProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { walks } = useWalkHistory();
  const [dates, setDates] = useState(() => getPresetDates('noEnd', today));
  const [includesPastWalks, setIncludesPastWalks] = useState(false);
  const hasPastWalks = walks.some(
    ({ source, localDate }) =>
      source === 'recorded' && getPhase(dates, localDate) === 'active',
  );

  return (
    <SignedInScreen
      title={t('groups.start.title')}
      footer={
        <DateSubmitButton
          label={t('groups.start.confirm')}
          dates={dates}
          onSubmit={() => onSubmit(dates, hasPastWalks && includesPastWalks)}
        />
      }
    >
      <ScreenTitle overline={overline} title={t('groups.dates.title')} />
      <DateFields dates={dates} onChange={setDates} />
      {hasPastWalks && (
        <RowGroup>
          <SwitchRow
            icon="history"
            title={t('groups.start.pastWalks', {
              date: formatUnbrokenDate(dates.starts_on, today),
            })}
            value={includesPastWalks}
            onChange={setIncludesPastWalks}
          />
        </RowGroup>
      )}
      <AppText variant="caption" color="textMuted">
        {t('groups.start.consent')}
      </AppText>
    </SignedInScreen>
  );
}
