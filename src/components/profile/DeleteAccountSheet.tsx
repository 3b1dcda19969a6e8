import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { normalizeForSearch } from '../../utils/text';
import { SignedInSheet } from '../account/SignedInSheet';
import { ConfirmForm } from '../common/ConfirmForm';
import { TextField } from '../common/TextField';

export function DeleteAccountSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const state = useSession();
  const showToast = useToast();
  const [typedText, setTypedText] = useState('');
  const keyword = t('profile.deleteAccount.keyword');
  // A missing account exists only on this phone.
  const isAccountMissing = state.profile !== null && state.isAccountMissing;

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast(t('profile.deleteAccount.done'));
  }

  return (
    <SignedInSheet
      title={t('profile.deleteAccount.title')}
      isSessionRequired={!isAccountMissing}
      onClose={onClose}
    >
      <ConfirmForm
        isDestructive
        message={t('profile.deleteAccount.message')}
        confirmLabel={t('profile.deleteAccount.confirm')}
        isConfirmDisabled={
          normalizeForSearch(typedText) !== normalizeForSearch(keyword)
        }
        onConfirm={deleteAccount}
        onClose={onClose}
      >
        <TextField
          label={t('profile.deleteAccount.prompt', { keyword })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
        />
      </ConfirmForm>
    </SignedInSheet>
  );
}
