import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import {
  DATE_PRESETS,
  getPresetDates,
  type DateEdit,
  type DatePreset,
  type GroupDates,
} from '../../groups/dates';
import { formatUnbrokenDate, formatDateRange } from '../../groups/format';
import { useToday } from '../../hooks/useToday';
import { formatLocalDate } from '../../utils/format';
import { isJsonEqual } from '../../utils/isJsonEqual';
import type { IconName } from '../common/Icon';
import { LinkRow } from '../common/LinkRow';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';

const MAX_YEARS_AHEAD = 5;
const PRESET_ICONS: Record<DatePreset, IconName> = {
  lent: 'sprout-outline',
  advent: 'candle',
  month: 'calendar-month-outline',
  noEnd: 'infinity',
};

interface DateFieldsProps {
  dates: GroupDates;
  edit?: DateEdit;
  onChange(dates: GroupDates): void;
}

export function DateFields({
  dates,
  edit,
  onChange,
}: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime().services;
  const today = useToday();
  const [editedField, setEditedField] = useState<keyof GroupDates | null>(null);
  const options = DATE_PRESETS.map(preset => ({
    preset,
    presetDates: getPresetDates(preset, today, edit),
  }));
  const selectedOption = options.find(({ presetDates }) =>
    isJsonEqual(presetDates, dates),
  );

  return (
    <>
      <View role="radiogroup" aria-label={t('groups.settings.dates')}>
        <RowGroup>
          {options.map(({ preset, presetDates }) => (
            <RadioRow
              key={preset}
              icon={PRESET_ICONS[preset]}
              title={t(`groups.dates.presets.${preset}`)}
              subtitle={formatDateRange(presetDates, today)}
              isSelected={preset === selectedOption?.preset}
              onPress={() => onChange(presetDates)}
            />
          ))}
        </RowGroup>
      </View>
      <RowGroup>
        <LinkRow
          icon="calendar-start-outline"
          title={t('groups.dates.firstDay')}
          subtitle={formatUnbrokenDate(dates.starts_on, today)}
          onPress={() => setEditedField('starts_on')}
        />
        <LinkRow
          icon="calendar-end-outline"
          title={t('groups.dates.lastDay')}
          subtitle={
            dates.ends_on === null
              ? t('groups.none')
              : formatUnbrokenDate(dates.ends_on, today)
          }
          onPress={() => setEditedField('ends_on')}
        />
      </RowGroup>
      {editedField && (
        <DatePicker
          date={dates[editedField] ?? dates.starts_on}
          maxDate={formatLocalDate(addYears(parseISO(today), MAX_YEARS_AHEAD))}
          onConfirm={date => {
            setEditedField(null);
            onChange({ ...dates, [editedField]: date });
          }}
          onCancel={() => setEditedField(null)}
        />
      )}
    </>
  );
}
