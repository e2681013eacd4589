import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { persistOptions, queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components/ui';
import { useSettingsStore } from '@/store/settingsStore';
import { palettes, ThemeScope, type ColorScheme } from '@/theme';

const navigationThemes = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

function usePreferredScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSettingsStore((settings) => settings.theme);
  return theme === 'system' ? systemScheme : theme;
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const scheme = usePreferredScheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider value={navigationThemes[scheme]}>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ToastHost />
          </ThemeScope>
        </ThemeProvider>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
