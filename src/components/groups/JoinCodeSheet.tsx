import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinCodeSchema } from '../../groups/fieldSchemas';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface JoinCodeSheetProps {
  initialCode?: string;
  onClose(): void;
}

export function JoinCodeSheet({
  initialCode = '',
  onClose,
}: JoinCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(joinCodeSchema),
    defaultValues: { joinCode: initialCode },
  });
  const submitForm = handleSubmit(({ joinCode }) => {
    onClose();
    navigation.navigate('JoinGroup', { joinCode });
  });

  // An invitation link can open its screen while this sheet is open.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <BottomSheet title={t('groups.code.title')} onClose={onClose}>
      <AppText color="textMuted">{t('groups.code.message')}</AppText>
      <FormTextField
        autoFocus
        control={control}
        name="joinCode"
        label={t('groups.code.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('account.continue')} onPress={submitForm} />
    </BottomSheet>
  );
}
