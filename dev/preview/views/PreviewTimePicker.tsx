import { useState, type CSSProperties, type ReactElement } from 'react';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { Button } from '../../../src/components/common/Button';
import { useTheme } from '../../../src/context/ThemeContext';
import type { TimePickerProps } from '../../../src/services/views';
import { radii, spacing } from '../../../src/styles/theme';

export function PreviewTimePicker({
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [selectedTime, setSelectedTime] = useState(time);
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
    <BottomSheet title="Select time" onClose={onCancel}>
      <input
        type="time"
        aria-label="Hour and minute"
        value={selectedTime}
        onChange={event => setSelectedTime(event.target.value)}
        style={inputStyle}
      />
      <Button
        label="OK"
        isDisabled={selectedTime === ''}
        onPress={() => onConfirm(selectedTime)}
      />
    </BottomSheet>
  );
}
