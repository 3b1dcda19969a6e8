import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';
import {
  displayNameSchema,
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
} from '../../account/fieldSchemas';
import { useSignIn } from '../../account/useSignIn';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { i18n } from '../../locales/i18n';
import type { AuthMode } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextLink } from '../common/TextLink';
import { ConsentField } from './ConsentField';
import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const MODES: AuthMode[] = ['signIn', 'createAccount'];

/** Both modes have the same fields, so that typed text survives a switch. */
const SCHEMAS = {
  signIn: z.object({
    displayName: z.string(),
    email: emailSchema,
    password: existingPasswordSchema,
    hasConsent: z.boolean(),
  }),
  createAccount: z.object({
    displayName: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    hasConsent: z.boolean().refine(Boolean, i18n.t('account.errors.consent')),
  }),
};

export function AuthForm({
  initialMode,
}: {
  initialMode: AuthMode;
}): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const navigation = useNavigation();
  const { createAccount, signIn } = useSignIn();
  const [mode, setMode] = useState(initialMode);
  const isNewAccount = mode === 'createAccount';

  const form = useForm({
    resolver: standardSchemaResolver(SCHEMAS[mode]),
    defaultValues: {
      displayName: '',
      email: session.getState().profile?.email ?? '',
      password: '',
      hasConsent: false,
    },
  });
  const { control, formState } = form;
  // Validation focuses fields in registration order, and this field can mount last.
  form.register('displayName');

  const submitForm = useFormSubmit(
    form,
    isNewAccount ? createAccount : signIn,
    {
      display_name: 'displayName',
      email: 'email',
      email_taken: 'email',
      invalid_credentials: 'password',
    },
  );

  function changeMode(nextMode: AuthMode): void {
    setMode(nextMode);
    form.reset(undefined, { keepValues: true });
  }

  return (
    <>
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`account.${value}`) }))}
        value={mode}
        onChange={changeMode}
        style={styles.modes}
      />
      {isNewAccount && (
        <DisplayNameField
          control={control}
          name="displayName"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.fields.password')}
        isNew={isNewAccount}
        onSubmitEditing={submitForm}
      />
      {isNewAccount ? (
        <Controller
          control={control}
          name="hasConsent"
          render={({ field, fieldState }) => (
            <ConsentField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ) : (
        <TextLink
          label={t('account.forgotPassword')}
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
          style={styles.forgotPassword}
        />
      )}
      <ErrorText message={formState.errors.root?.message} />
      <Button
        label={t(`account.${mode}`)}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { marginBottom: spacing.xs },
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
