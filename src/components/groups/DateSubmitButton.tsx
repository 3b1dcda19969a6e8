import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { areDatesOrdered, type GroupDates } from '../../groups/dates';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';

interface DateSubmitButtonProps {
  label: string;
  dates: GroupDates;
  /** A rejection is shown until `dates` change. */
  onSubmit(): Promise<void>;
}

export function DateSubmitButton({
  label,
  dates,
  onSubmit,
}: DateSubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{
    dates: GroupDates;
    message: string;
  }>();
  const submitAction = useAction(
    () => {
      setFailure(undefined);
      return onSubmit();
    },
    message => setFailure({ dates, message }),
  );
  const isValid = areDatesOrdered(dates);
  const failureMessage = failure?.dates === dates ? failure.message : undefined;

  return (
    <>
      <ErrorText
        message={isValid ? failureMessage : t('groups.dates.unordered')}
      />
      <Button
        label={label}
        isDisabled={!isValid}
        isLoading={submitAction.isPending}
        onPress={submitAction.runAction}
      />
    </>
  );
}
