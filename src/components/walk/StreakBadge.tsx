import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../common/Badge';

/** Below this width, only the number fits beside the greeting. */
const MIN_FULL_BADGE_WINDOW_WIDTH = 390;
/** A longer number leaves no room for "in a row". */
const MAX_FULL_LABEL_DAY_COUNT = 9;

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_FULL_BADGE_WINDOW_WIDTH;
  const isFullLabel =
    !isNarrow && dayCount > 1 && dayCount <= MAX_FULL_LABEL_DAY_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={t('walk.streakLabel', { count: dayCount })}
    >
      <Badge
        icon={isFullLabel ? undefined : 'fire'}
        tone="highlight"
        label={
          isNarrow
            ? String(dayCount)
            : t(isFullLabel ? 'walk.streakInRow' : 'walk.streak', {
                count: dayCount,
              })
        }
      />
    </View>
  );
}
