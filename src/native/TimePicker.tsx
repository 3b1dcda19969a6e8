import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimePickerProps } from '../services/views';
import { formatLocalTime } from '../utils/format';
import { SystemPicker } from './SystemPicker';
import { setWallTime } from './wallTime';

/** A date without a clock change, so that every wall time exists. */
const REFERENCE_DATE = new Date(2025, 0, 15);

export function TimePicker({
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SystemPicker
      mode="time"
      title={t('notifications.reminder.chooseTime')}
      value={setWallTime(REFERENCE_DATE, time)}
      onConfirm={date => onConfirm(formatLocalTime(date))}
      onCancel={onCancel}
    />
  );
}
