import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { DARK_PALETTE, LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { queryClient } from '@/api/query-client';
import { watchConnectivity } from '@/platform/connectivity';
import { restoreSession, sessionStateAtom } from '@/session/session';
import { PaletteContext } from '@/ui/theme';
import { useReleasePrompt } from './use-release-prompt';

const FONT_SOURCES = {
  Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Newsreader_400Regular: { uri: Newsreader_400Regular, display: FontDisplay.SWAP },
};

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const sessionState = useAtomValue(sessionStateAtom);
  // A browser swaps a font in when it arrives. Native text keeps the font that it was drawn with.
  const isReady =
    sessionState !== 'restoring' && (areFontsLoaded || fontError !== null || Platform.OS === 'web');

  useReleasePrompt();
  useEffect(() => void watchConnectivity().then(restoreSession), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteContext value={palette}>
        <StatusBar style="auto" />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, backgroundColor: palette.canvas }}
        >
          <SafeAreaView style={{ flex: 1 }}>
            <Slot />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </PaletteContext>
    </QueryClientProvider>
  );
}
