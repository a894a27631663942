import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLanguages } from '@/state/locale';
import { queryClient } from '@/state/queryClient';
import { followClock } from '@/state/today';
import { DialogHost } from '@/ui/dialog/ask';
import { TapGuard } from '@/ui/tapGuard/TapGuard';
import { palettes, useScheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { SERIF } from '@/ui/typography';

import { RouteGuard } from './RouteGuard';
import { useWarmRules } from './useWarmRules';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

void SplashScreen.preventAutoHideAsync();

/** What every screen stands on. The splash screen stays until it has children to show. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const [hasFont, fontError] = useFonts({ [SERIF]: Fraunces_600SemiBold });
  // A browser swaps the font in when it arrives; a phone would keep the wrong one.
  const hasType = hasFont || fontError !== null || Platform.OS === 'web';
  const { language } = useLanguages();
  const canDraw = hasType && language !== null;
  const isReady = canDraw && children !== null;
  useWarmRules();
  useEffect(() => followClock(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={NAVIGATION_THEMES[useScheme()]}>
        <StatusBar />
        {/* The router's own provider reports no insets in a browser. */}
        <SafeAreaProvider>
          <TapGuard>
            {/* Texts are looked up as they are drawn, so a new language draws everything anew. */}
            <Fragment key={language}>{canDraw && children}</Fragment>
            <DialogHost />
            <ToastHost />
            <RouteGuard />
          </TapGuard>
        </SafeAreaProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
