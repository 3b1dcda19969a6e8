import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEmailToConfirm } from '../account/getEmailToConfirm';
import { useSession } from '../account/useSession';
import { EmailConfirmation } from '../components/account/EmailConfirmation';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { Button } from '../components/common/Button';
import { Illustration } from '../components/common/Illustration';
import { StatusMessage } from '../components/common/StatusMessage';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import type { RootScreenProps } from '../navigation/types';

export function ConfirmEmailScreen({
  navigation,
  route,
}: RootScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const isShortScreen = useIsShortScreen();
  const email = profile && getEmailToConfirm(profile);
  const title = t('account.confirmEmail.title');

  if (!email) {
    return (
      <SignedInScreen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <StatusMessage
          icon="check"
          title={t('account.confirmEmail.doneTitle')}
          message={t('account.confirmEmail.doneMessage', {
            email: profile?.email,
          })}
        />
      </SignedInScreen>
    );
  }
  return (
    <SignedInScreen title={title}>
      {!isShortScreen && <Illustration icon="email-outline" />}
      <EmailConfirmation
        email={email}
        isPending={profile.pending_email !== null}
        isCodeSent={route.params?.isCodeSent ?? false}
      />
      <Button
        variant="text"
        label={t('account.notNow')}
        onPress={navigation.goBack}
      />
    </SignedInScreen>
  );
}
