import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createEmailChangeSchema } from '../account/fieldSchemas';
import { getEmailToConfirm } from '../account/getEmailToConfirm';
import { useSession } from '../account/useSession';
import { EmailField } from '../components/account/EmailField';
import { PasswordField } from '../components/account/PasswordField';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { useRuntime } from '../context/RuntimeContext';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { RootScreenProps } from '../navigation/types';

export function ChangeEmailScreen({
  navigation,
}: RootScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { profile } = useSession();
  const form = useForm({
    resolver: standardSchemaResolver(createEmailChangeSchema(profile?.email)),
    // An unconfirmed address often needs only one letter corrected.
    defaultValues: {
      email: (profile && getEmailToConfirm(profile)) ?? '',
      password: '',
    },
  });

  const submitForm = useFormSubmit(
    form,
    async details => {
      await session.requestEmailChange(details);
      if (navigation.isFocused()) {
        navigation.popTo('ConfirmEmail');
      }
    },
    { email: 'email', wrong_password: 'password' },
  );

  return (
    <SignedInScreen
      title={t('account.changeEmail.title')}
      footer={
        <Button
          label={t('account.code.send')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textMuted">{t('account.changeEmail.intro')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        label={t('account.fields.newEmail')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.turasPassword')}
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
    </SignedInScreen>
  );
}
