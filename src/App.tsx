import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './components/AppFrame';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorView } from './components/ErrorView';
import { AppProvider } from './hooks/AppProvider';
import { useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import type { Platform } from './platform';
import { useTheme } from './theme/useTheme';

const STARTUP_ERRORS = {
  newerDatabase: {
    title: 'Please update Tazzina',
    message:
      'Your log was saved by a newer version. It is untouched and will open once you update.',
  },
  failed: {
    title: 'Your log could not be opened',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
};

export function App({ platform }: { platform: Platform }): ReactElement {
  const { isDark } = useTheme();
  const { result, retry } = useStartup(platform);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {result.status === 'ready' ? (
            <ErrorBoundary>
              <AppProvider services={result.context}>
                <AppFrame>
                  <AppNavigator />
                </AppFrame>
              </AppProvider>
            </ErrorBoundary>
          ) : (
            <ErrorView {...STARTUP_ERRORS[result.status]} onRetry={retry} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
