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
  return (
    <View style={styles.row}>
      {WEEKDAYS.map(day => {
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
      })}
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
  day: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
  },
});
