import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import type { ManualWalkValues } from '../../history/manualWalk';
import { useToday } from '../../hooks/useToday';
import { ErrorText } from '../common/ErrorText';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';

export function WalkStartFields({
  control,
}: {
  control: Control<ManualWalkValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, TimePicker } = useRuntime().services;
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const { field, fieldState } = useController({
    control,
    name: 'start',
    // Whether the walk ends in the future depends on both.
    rules: { deps: 'minutes' },
  });
  const { date, time } = field.value;

  function changeStart(changes: Partial<ManualWalkValues['start']>): void {
    setOpenPicker(null);
    field.onChange({ date, time, ...changes });
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="calendar-outline"
          title={t('history.add.date')}
          subtitle={
            date === today
              ? t('common.dates.today')
              : format(parseISO(date), 'EEEE d MMMM yyyy')
          }
          onPress={() => setOpenPicker('date')}
        />
        <LinkRow
          icon="clock-outline"
          title={t('history.add.time')}
          subtitle={time}
          onPress={() => setOpenPicker('time')}
        />
      </RowGroup>
      <ErrorText message={fieldState.error?.message} />
      {openPicker === 'date' && (
        <DatePicker
          date={date}
          maxDate={today}
          onConfirm={chosenDate => changeStart({ date: chosenDate })}
          onCancel={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          time={time}
          onConfirm={chosenTime => changeStart({ time: chosenTime })}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
