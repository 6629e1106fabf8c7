import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DialogProvider } from './src/components/common/DialogProvider';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { OverlayHost } from './src/components/common/OverlayHost';
import { ThemeProvider } from './src/components/common/ThemeProvider';
import { ToastProvider } from './src/components/common/ToastProvider';
import { AppReactContext } from './src/hooks/useApp';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LoadErrorScreen } from './src/screens/LoadErrorScreen';
import type { AppContext } from './src/stores/appContext';
import { startApp } from './src/stores/startApp';
import { FONT_SOURCES } from './src/styles/typography';

void SplashScreen.preventAutoHideAsync();

/** `children` render above the navigator, inside every provider. */
export function App({ app, children }: PropsWithChildren<{ app: AppContext }>): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useStore(app.session, (session) => session.loadStatus);
  const isReady = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => startApp(app), [app]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppReactContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <OverlayHost>
                    <DialogProvider>
                      {loadStatus === 'failed' ? <LoadErrorScreen /> : <RootNavigator />}
                      {children}
                    </DialogProvider>
                  </OverlayHost>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppReactContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
