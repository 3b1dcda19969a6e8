import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { changePassword } from '../api/generated';
import {
  existingPasswordSchema,
  newPasswordSchema,
} from '../account/fieldSchemas';
import { PasswordField } from '../components/account/PasswordField';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useFormSubmit } from '../hooks/useFormSubmit';

const schema = z.object({
  current_password: existingPasswordSchema,
  new_password: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { current_password: '', new_password: '' },
  });

  const submitForm = useFormSubmit(
    form,
    async body => {
      await changePassword({ client: api, body });
      showToast(t('account.changePassword.done'));
      // The screen stays open if the user has switched tabs meanwhile.
      form.reset();
      closeScreen();
    },
    { wrong_password: 'current_password' },
  );

  return (
    <SignedInScreen
      title={t('account.changePassword.title')}
      footer={
        <Button
          label={t('account.reset.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textMuted">{t('account.changePassword.intro')}</AppText>
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('account.fields.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('account.fields.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
    </SignedInScreen>
  );
}
