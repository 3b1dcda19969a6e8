import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/common/BottomSheet';
import { Button } from '../components/common/Button';
import { useTheme } from '../context/ThemeContext';
import type { TimePickerProps } from '../services/views';
import { useStableCallback } from './useStableCallback';
import { formatWallTime, setWallTime } from './wallTime';

/** A date without a clock change, so that every wall time exists. */
const REFERENCE_DATE = new Date(2025, 0, 15);

function AndroidTimePicker({
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  // The dialog resets its selection whenever a callback's identity changes.
  const onValueChange = useStableCallback((_: unknown, date: Date) =>
    onConfirm(formatWallTime(date)),
  );
  const onDismiss = useStableCallback(onCancel);

  return (
    <DateTimePicker
      mode="time"
      value={setWallTime(REFERENCE_DATE, time)}
      onValueChange={onValueChange}
      onDismiss={onDismiss}
    />
  );
}

function IosTimePicker({
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() =>
    setWallTime(REFERENCE_DATE, time),
  );

  return (
    <BottomSheet
      title={t('notifications.reminder.chooseTime')}
      onClose={onCancel}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        onValueChange={(_, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(formatWallTime(selectedDate))}
      />
    </BottomSheet>
  );
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
