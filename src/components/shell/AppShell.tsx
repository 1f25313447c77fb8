import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSaveFailureHandling } from '@/hooks/useSaveStatus';
import { useStores } from '@/hooks/useStores';

import { ErrorScreen } from './ErrorScreen';

const FONTS = { IBMPlexSans_400Regular, IBMPlexSans_500Medium, IBMPlexSans_600SemiBold };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useLocalizer();
  const { statusStore, loadStores } = useStores();
  const loadStatus = useStore(statusStore, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const navigationTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useSaveFailureHandling();
  useEffect(() => void loadStores(), [loadStores]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (loadStatus === 'failed') {
    return (
      <ErrorScreen title={t('common.crash.title')} message={t('common.storageUnavailable')}>
        <Button label={t('common.retry')} onPress={loadStores} />
      </ErrorScreen>
    );
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
