import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';

const CHART_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 7;
/** The part of each day's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.64;

export function MonthChart({
  dailyDistancesM,
}: {
  dailyDistancesM: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dayCount = dailyDistancesM.length;
  const dayWidthPercent = 100 / (dayCount - 1 + BAR_WIDTH_FRACTION);
  const maxDistanceM = Math.max(...dailyDistancesM);
  const walkedDayCount = dailyDistancesM.filter(
    distanceM => distanceM > 0,
  ).length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.chartLabel', { count: walkedDayCount })}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {dailyDistancesM.map((distanceM, dayIndex) => {
          const height =
            distanceM > 0
              ? Math.max(
                  MIN_BAR_HEIGHT,
                  (CHART_HEIGHT * distanceM) / maxDistanceM,
                )
              : EMPTY_BAR_HEIGHT;
          return (
            <Rect
              key={dayIndex}
              x={`${dayIndex * dayWidthPercent}%`}
              y={CHART_HEIGHT - height}
              width={`${dayWidthPercent * BAR_WIDTH_FRACTION}%`}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={distanceM > 0 ? colors.primary : colors.border}
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {[1, Math.ceil(dayCount / 2), dayCount].map(day => (
          <AppText key={day} variant="small" color="textMuted">
            {day}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
