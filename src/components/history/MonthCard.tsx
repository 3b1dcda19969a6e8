import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { calculateDailyMinutes, type WalkMonth } from '../../history/months';
import { MonthChart } from './MonthChart';
import { TotalsCard } from './TotalsCard';

export const MonthCard = memo(
  ({ month }: { month: WalkMonth }): ReactElement => (
    <TotalsCard
      showsWalkCount
      title={format(parseISO(month.yearMonth), 'MMMM yyyy')}
      walks={month.walks}
    >
      <MonthChart dailyMinutes={calculateDailyMinutes(month)} />
    </TotalsCard>
  ),
);
