import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatWeekday, WEEKDAYS } from './weekdays';

interface WeekdayPickerProps {
  days: number[];
  onChange(days: number[]): void;
}

export function WeekdayPicker({
  days,
  onChange,
}: WeekdayPickerProps): ReactElement {
  function renderDay(day: number): ReactElement {
    const isSelected = days.includes(day);
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={formatWeekday(day, 'long')}
        onPress={() =>
          onChange(
            isSelected
              ? days.filter(otherDay => otherDay !== day)
              : [...days, day],
          )
        }
        style={styles.day}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={color}
          size={32}
        />
        <AppText variant="small" color={color}>
          {formatWeekday(day, 'short')}
        </AppText>
      </Touchable>
    );
  }

  // In a narrow window, Saturday and Sunday wrap together.
  return (
    <View style={styles.row}>
      {WEEKDAYS.slice(0, -2).map(renderDay)}
      <View style={styles.weekend}>{WEEKDAYS.slice(-2).map(renderDay)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    paddingVertical: spacing.sm,
  },
  weekend: { flexDirection: 'row' },
  day: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
  },
});
