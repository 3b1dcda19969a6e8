import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { chooseScaleMinutes } from '../../history/months';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';

const CHART_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 7;
/** The part of each day's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.64;

/** Draws time, not distance, because every walk has a time. A day without a walk is null. */
export function MonthChart({
  dailyMinutes,
}: {
  dailyMinutes: readonly (number | null)[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dayCount = dailyMinutes.length;
  const dayWidthPercent = 100 / (dayCount - 1 + BAR_WIDTH_FRACTION);
  const walkedMinutes = dailyMinutes.filter(minutes => minutes !== null);
  const scaleMinutes = chooseScaleMinutes(Math.max(...walkedMinutes));

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.chart.label', { count: walkedMinutes.length })}
      style={styles.chart}
    >
      <View style={styles.labels}>
        <AppText variant="small" color="textMuted" style={styles.title}>
          {t('history.chart.title')}
        </AppText>
        <AppText variant="small" color="textMuted">
          {scaleMinutes < 60
            ? t('common.units.minutes', { minutes: scaleMinutes })
            : t('history.chart.hours', { hours: scaleMinutes / 60 })}
        </AppText>
      </View>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line
          x2="100%"
          y1={0.5}
          y2={0.5}
          stroke={colors.controlBorder}
          strokeDasharray="2 4"
        />
        {dailyMinutes.map((minutes, dayIndex) => {
          const height =
            minutes === null
              ? EMPTY_BAR_HEIGHT
              : Math.max(
                  MIN_BAR_HEIGHT,
                  (CHART_HEIGHT * minutes) / scaleMinutes,
                );
          return (
            <Rect
              key={dayIndex}
              x={`${dayIndex * dayWidthPercent}%`}
              y={CHART_HEIGHT - height}
              width={`${dayWidthPercent * BAR_WIDTH_FRACTION}%`}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={minutes === null ? colors.border : colors.primary}
            />
          );
        })}
      </Svg>
      <View style={styles.labels}>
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
  chart: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
