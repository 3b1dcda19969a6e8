import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../config/limits';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: FormTextFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={
        isNew
          ? t('account.fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH })
          : undefined
      }
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          accessibilityLabel={t(
            isVisible ? 'common.hidePassword' : 'common.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
