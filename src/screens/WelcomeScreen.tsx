import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../account/useSession';
import { AuthForm } from '../components/account/AuthForm';
import { BrandHero } from '../components/account/BrandHero';
import { RoutesStillPublicBanner } from '../components/account/RoutesStillPublicBanner';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { RootScreenProps } from '../navigation/types';

export function WelcomeScreen({
  navigation,
  route,
}: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const sessionState = useSession();
  const wasAccountDeleted =
    !sessionState.profile && sessionState.wasAccountDeleted;
  const canGoBack = navigation.canGoBack();

  const guestAction = useAction(async () => {
    await session.continueAsGuest();
    navigation.replace('Tabs');
  });

  return (
    <Screen
      hero={
        <BrandHero
          message={t('account.tagline')}
          onBack={canGoBack ? navigation.goBack : undefined}
        />
      }
    >
      {wasAccountDeleted && (
        <Banner
          icon="account-remove-outline"
          message={t('account.accountDeleted')}
        />
      )}
      <RoutesStillPublicBanner />
      <AuthForm initialMode={route.params?.mode ?? 'signIn'} />
      {canGoBack ? (
        <Button
          variant="text"
          label={t('account.notNow')}
          onPress={navigation.goBack}
        />
      ) : (
        <Button
          variant="text"
          label={t('account.continueAsGuest')}
          onPress={guestAction.runAction}
        />
      )}
    </Screen>
  );
}
