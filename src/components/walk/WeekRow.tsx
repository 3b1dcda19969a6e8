import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import type { WeekDayStatus } from '../../history/streak';
import { radii, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function WeekRow({
  days,
}: {
  days: readonly WeekDayStatus[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayNames = days
    .filter(day => day.hasWalk)
    .map(day => format(day.date, 'EEEE'));
  const label =
    dayNames.length > 0
      ? t('walk.weekLabel', { days: dayNames.join(', ') })
      : t('walk.emptyWeekLabel');

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {days.map(({ date, hasWalk, isToday }) => (
        <View key={date.getDay()} style={styles.day}>
          <View
            style={[
              styles.circle,
              isToday && styles.today,
              hasWalk && styles.filled,
            ]}
          >
            {hasWalk && <Icon name="check" color="onPrimary" size={14} />}
          </View>
          <AppText variant="small" color={isToday ? 'text' : 'textMuted'}>
            {format(date, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      flexGrow: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: 2,
    },
    day: { alignItems: 'center', gap: spacing.xs },
    circle: {
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.pill,
    },
    today: { borderWidth: 2, borderColor: colors.primary },
    filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
