import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../account/useSession';
import { AuthForm } from '../components/account/AuthForm';
import { BrandHero } from '../components/account/BrandHero';
import { UnsentWithdrawalBanner } from '../components/account/UnsentWithdrawalBanner';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../styles/theme';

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
      <View style={styles.content}>
        {wasAccountDeleted && (
          <Banner
            icon="account-remove-outline"
            message={t('account.accountDeleted')}
          />
        )}
        <UnsentWithdrawalBanner />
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
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
});
