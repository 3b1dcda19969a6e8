import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { getDayPeriod } from '../../history/walkTitle';
import { usePolledValue } from '../../hooks/usePolledValue';
import { CALENDAR_POLL_INTERVAL_MS } from '../../hooks/useToday';
import { ScreenTitle } from '../common/ScreenTitle';
import { StreakBadge } from './StreakBadge';

interface GreetingProps {
  today: string;
  streakDayCount: number;
}

export function Greeting({
  today,
  streakDayCount,
}: GreetingProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const dayPeriod = usePolledValue(
    () => getDayPeriod(new Date(clock.getTimeMs()).getHours()),
    CALENDAR_POLL_INTERVAL_MS,
  );

  return (
    <ScreenTitle
      overline={format(parseISO(today), 'EEEE d MMMM')}
      title={t(`walk.greeting.${dayPeriod}`)}
      trailing={streakDayCount > 0 && <StreakBadge dayCount={streakDayCount} />}
    />
  );
}
