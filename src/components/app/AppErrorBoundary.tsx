import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorState } from '@/components/ui';
import { ThemeScope } from '@/theme';

/** Replaces the app after a rendering error, outside all providers. */
export function AppErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <ErrorState error={error} onRetry={retry} />
    </ThemeScope>
  );
}
