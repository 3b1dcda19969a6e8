import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapBoundary } from './components/common/DoubleTapBoundary';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FatalError } from './components/common/FatalError';
import { ToastProvider } from './components/common/ToastProvider';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeContext } from './context/ThemeContext';
import type { AppRuntime } from './createAppRuntime';
import { useStore, useStoreSelector } from './hooks/useStore';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { darkTheme, lightTheme } from './styles/theme';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const startupStatus = useStore(runtime.startupStatus);
  const themeMode = useStoreSelector(
    runtime.preferences,
    preferences => preferences.themeMode,
  );
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  useEffect(() => {
    if (startupStatus !== 'loading') {
      runtime.services.hideSplashScreen();
    }
  }, [runtime, startupStatus]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={runtime.community.queryClient}>
            <RuntimeContext value={runtime}>
              <ThemeContext value={isDark ? darkTheme : lightTheme}>
                <DoubleTapBoundary>
                  <ToastProvider>
                    <ErrorBoundary>
                      {startupStatus === 'ready' && <RootNavigator />}
                      {startupStatus === 'failed' && (
                        <FatalError kind="startup" onRetry={runtime.startApp} />
                      )}
                    </ErrorBoundary>
                  </ToastProvider>
                </DoubleTapBoundary>
              </ThemeContext>
            </RuntimeContext>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
