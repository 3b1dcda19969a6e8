import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheetLock } from '../../context/SheetLockContext';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

export interface ConfirmFormProps {
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /**
   * The sheet cannot be closed while this is pending. `onClose` is called when
   * it resolves, and a rejection is shown as an error.
   */
  onConfirm(): Promise<void> | void;
  onClose(): void;
  children?: ReactNode;
}

/** The body of `ConfirmSheet`, for a sheet that has several steps. */
export function ConfirmForm({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}: ConfirmFormProps): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const confirmAction = useAction(async () => {
    setErrorMessage(undefined);
    await onConfirm();
    onClose();
  }, setErrorMessage);
  useSheetLock(confirmAction.isPending);

  return (
    <>
      <AppText color="textMuted" style={!children && styles.message}>
        {message}
      </AppText>
      {children}
      <ErrorText message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        isLoading={confirmAction.isPending}
        onPress={confirmAction.runAction}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={confirmAction.isPending}
        onPress={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
