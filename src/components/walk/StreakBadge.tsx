import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../common/Badge';

/** Below this width, only the number fits beside the greeting. */
const MIN_FULL_BADGE_WINDOW_WIDTH = 375;

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_FULL_BADGE_WINDOW_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={t('walk.streakLabel', { count: dayCount })}
    >
      <Badge
        icon="fire"
        tone="highlight"
        label={
          isNarrow ? String(dayCount) : t('walk.streak', { count: dayCount })
        }
      />
    </View>
  );
}
