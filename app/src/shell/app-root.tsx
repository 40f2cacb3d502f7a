import { DARK_PALETTE, LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { QueryClientProvider } from '@tanstack/react-query';
import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { queryClient } from '@/api/query-client';
import { watchConnectivity } from '@/platform/connectivity';
import { useAppFonts } from '@/platform/use-app-fonts';
import { restoreSession, sessionStateAtom } from '@/session/session';
import { PaletteContext } from '@/ui/theme';
import { preloadScreens } from './defer-screen';
import { useReleasePrompt } from './use-release-prompt';

/** Leaves the connection to the first screen's requests. */
const PRELOAD_DELAY_MS = 1000;

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const canDrawText = useAppFonts();
  const sessionState = useAtomValue(sessionStateAtom);
  const isReady = sessionState !== 'restoring' && canDrawText;

  useReleasePrompt();
  useEffect(() => void watchConnectivity().then(restoreSession), []);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteContext value={palette}>
        <StatusBar style="auto" />
        <SafeAreaView style={{ flex: 1, backgroundColor: palette.canvas }}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Slot />
          </KeyboardAvoidingView>
        </SafeAreaView>
      </PaletteContext>
    </QueryClientProvider>
  );
}
