import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';

export function SignInPrompt(texts: {
  title?: string;
  message?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSession().status === 'expired' ? 'expired' : 'guest';

  return (
    <>
      <StatusMessage
        icon="account-group"
        title={t(`community.signIn.${status}Title`)}
        message={t(`community.signIn.${status}Message`)}
        {...texts}
      />
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('Welcome', { mode: 'signIn' })}
      />
      {status === 'guest' && (
        <Button
          label={t('community.signIn.createAccount')}
          variant="text"
          onPress={() =>
            navigation.navigate('Welcome', { mode: 'createAccount' })
          }
        />
      )}
    </>
  );
}
