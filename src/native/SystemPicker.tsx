import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/common/BottomSheet';
import { Button } from '../components/common/Button';
import { useTheme } from '../context/ThemeContext';
import { useStableCallback } from './useStableCallback';

interface SystemPickerProps {
  mode: 'date' | 'time';
  /** Android's dialog has none. */
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

function AndroidPicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: SystemPickerProps): ReactElement {
  // The dialog resets its selection whenever a callback's identity changes.
  const onValueChange = useStableCallback((_: unknown, date: Date) =>
    onConfirm(date),
  );
  const onDismiss = useStableCallback(onCancel);

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      onValueChange={onValueChange}
      onDismiss={onDismiss}
    />
  );
}

function IosPicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: SystemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(_, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </BottomSheet>
  );
}

/** Open for as long as it is mounted. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
