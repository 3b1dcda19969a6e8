import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function AccountInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('profile.invitation.title')}
      </AppText>
      <AppText color="textMuted">{t('profile.invitation.message')}</AppText>
      <Button
        label={t('account.createAccount')}
        onPress={() =>
          navigation.navigate('Welcome', { mode: 'createAccount' })
        }
      />
      <Button
        variant="text"
        label={t('account.signIn')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </Card>
  );
}
