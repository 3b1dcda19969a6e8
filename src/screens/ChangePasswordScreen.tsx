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
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { TabStackScreenProps } from '../navigation/types';

const schema = z.object({
  current_password: existingPasswordSchema,
  new_password: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: TabStackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showToast = useToast();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { current_password: '', new_password: '' },
  });

  const submitForm = useFormSubmit(
    form,
    async body => {
      await changePassword({ client: api, body });
      showToast(t('account.changePassword.done'));
      navigation.goBack();
    },
    { wrong_password: 'current_password' },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.changePassword.title')}
          onBack={navigation.goBack}
        />
      }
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
    </Screen>
  );
}
