import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../services/views';
import { formatLocalDate } from '../utils/format';
import { SystemPicker } from './SystemPicker';

export function DatePicker({
  date,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SystemPicker
      mode="date"
      title={t('history.add.chooseDate')}
      // At noon, no clock change can move it to another date.
      value={parseISO(`${date}T12:00`)}
      maximumDate={endOfDay(parseISO(maxDate))}
      onConfirm={chosenDate => onConfirm(formatLocalDate(chosenDate))}
      onCancel={onCancel}
    />
  );
}
