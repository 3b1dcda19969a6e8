import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionRecovery } from '../../account/useSessionRecovery';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

interface SignedInSheetProps {
  title: string;
  isSessionRequired?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that offers sign-in instead of its content while there is no session, and returns afterwards. */
export function SignedInSheet({
  title,
  isSessionRequired = true,
  onClose,
  children,
}: SignedInSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const recovery = useSessionRecovery();

  // A modal would cover the sign-in screens.
  if (!useIsFocused()) {
    return null;
  }
  if (!recovery || !isSessionRequired) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        {children}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={recovery.title} onClose={onClose}>
      <AppText color="textMuted">{recovery.message}</AppText>
      <Button {...recovery.action} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
