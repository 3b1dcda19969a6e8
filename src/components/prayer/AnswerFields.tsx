import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ANSWER_TEXT_LENGTH } from '../../config/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useToday } from '../../hooks/useToday';
import type { AnswerFieldValue } from '../../prayer/answerForm';
import { formatDate } from '../../utils/format';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

interface AnswerFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, AnswerFieldValue>;
}

/** The answered switch of a prayer or a marker, with the answer's date and words. */
export function AnswerFields<Values extends FieldValues>(
  props: AnswerFieldsProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime().services;
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController(props);
  const { isAnswered, answeredOn, text }: AnswerFieldValue = field.value;
  const date = answeredOn ?? today;

  function changeAnswer(changes: Partial<AnswerFieldValue>): void {
    setIsPickerOpen(false);
    field.onChange({ isAnswered, answeredOn: date, text, ...changes });
  }

  function describeDate(): string {
    if (answeredOn === null) {
      return t('prayer.answer.noDate');
    }
    return date === today ? t('common.dates.today') : formatDate(date, today);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="check-decagram-outline"
          iconColor="highlight"
          title={t('prayer.answer.switch')}
          value={isAnswered}
          onChange={value => changeAnswer({ isAnswered: value })}
        />
        {isAnswered && (
          <LinkRow
            icon="calendar-outline"
            title={t('prayer.answer.date')}
            subtitle={describeDate()}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {isAnswered && (
        <TextField
          multiline
          isOptional
          ref={field.ref}
          label={t('prayer.answer.label')}
          placeholder={t('prayer.answer.placeholder')}
          lengthLimit={MAX_ANSWER_TEXT_LENGTH}
          value={text}
          error={fieldState.error?.message}
          onChangeText={value => changeAnswer({ text: value })}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          date={date}
          maxDate={today}
          onConfirm={value => changeAnswer({ answeredOn: value })}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
