import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<void> | void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const confirmAction = useAction(async () => {
    setErrorMessage(undefined);
    await onConfirm();
    onClose();
  }, setErrorMessage);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      <ErrorText message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmAction.isPending}
        onPress={confirmAction.run}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
