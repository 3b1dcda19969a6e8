import { useState, type CSSProperties, type ReactElement } from 'react';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { Button } from '../../../src/components/common/Button';
import { useTheme } from '../../../src/context/ThemeContext';
import type {
  DatePickerProps,
  TimePickerProps,
} from '../../../src/services/views';
import { radii, spacing } from '../../../src/styles/theme';

interface PickerSheetProps {
  type: 'date' | 'time';
  label: string;
  initialValue: string;
  max?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

function PickerSheet({
  type,
  label,
  initialValue,
  max,
  onConfirm,
  onCancel,
}: PickerSheetProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  const inputStyle: CSSProperties = {
    padding: spacing.md,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radii.input,
    background: colors.surface,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: 'inherit',
    fontSize: 28,
  };

  return (
    <BottomSheet title={`Select ${type}`} onClose={onCancel}>
      <input
        type={type}
        aria-label={label}
        value={value}
        max={max}
        onChange={event => setValue(event.target.value)}
        style={inputStyle}
      />
      <Button
        label="OK"
        isDisabled={value === ''}
        onPress={() => onConfirm(value)}
      />
    </BottomSheet>
  );
}

export function PreviewTimePicker({
  time,
  ...callbacks
}: TimePickerProps): ReactElement {
  return (
    <PickerSheet
      type="time"
      label="Hour and minute"
      initialValue={time}
      {...callbacks}
    />
  );
}

export function PreviewDatePicker({
  date,
  maxDate,
  ...callbacks
}: DatePickerProps): ReactElement {
  return (
    <PickerSheet
      type="date"
      label="Day, month and year"
      initialValue={date}
      max={maxDate}
      {...callbacks}
    />
  );
}
