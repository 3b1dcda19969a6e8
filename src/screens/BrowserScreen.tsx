import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StatusMessage } from '../components/common/StatusMessage';
import { useRuntime } from '../context/RuntimeContext';
import { createStylesHook } from '../context/ThemeContext';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../styles/theme';

export function BrowserScreen({
  navigation,
  route,
}: RootScreenProps<'Browser'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebPage } = useRuntime().services;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const header = (
    <ScreenHeader title={route.params.title} onBack={navigation.goBack} />
  );

  if (status === 'failed') {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="cloud-off-outline"
          title={t('profile.browser.errorTitle')}
          message={t('profile.browser.errorMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => setStatus('loading'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <WebPage
        url={route.params.url}
        // An HTTP error page also finishes loading.
        onLoad={() =>
          setStatus(current => (current === 'failed' ? current : 'loaded'))
        }
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <Skeleton heights={[180, 32, 96, 96]} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    loading: { padding: spacing.lg, backgroundColor: colors.background },
  }),
);
