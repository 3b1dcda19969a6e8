import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { getDayPeriod } from '../../history/walkTitle';
import { usePolledValue } from '../../hooks/usePolledValue';
import { CALENDAR_POLL_INTERVAL_MS } from '../../hooks/useToday';
import { Badge } from '../common/Badge';
import { ScreenTitle } from '../common/ScreenTitle';

/** Below this width, only the number fits beside the greeting. */
const MIN_FULL_BADGE_SCREEN_WIDTH = 375;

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
  const isNarrow = useWindowDimensions().width < MIN_FULL_BADGE_SCREEN_WIDTH;
  const dayPeriod = usePolledValue(
    () => getDayPeriod(new Date(clock.getTimeMs()).getHours()),
    CALENDAR_POLL_INTERVAL_MS,
  );

  return (
    <ScreenTitle
      overline={format(parseISO(today), 'EEEE d MMMM')}
      title={t(`walk.greeting.${dayPeriod}`)}
      trailing={
        <View
          accessible
          role="img"
          aria-label={t('walk.streakLabel', { count: streakDayCount })}
        >
          <Badge
            icon="fire"
            tone={streakDayCount > 0 ? 'highlight' : 'neutral'}
            label={
              isNarrow
                ? String(streakDayCount)
                : t('walk.streak', { count: streakDayCount })
            }
          />
        </View>
      }
    />
  );
}
