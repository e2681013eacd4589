import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadPersistedStores } from '@/store/createPersistedStore';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/**
 * Loads fonts and stores behind the splash screen and returns whether the app can render.
 * A storage failure is thrown to the error boundary: running without the stores would lose edits.
 */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [stores, setStores] = useState<{ error?: unknown } | null>(null);
  const isSettled = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadPersistedStores().then(
      () => setStores({}),
      (error: unknown) => setStores({ error }),
    );
  }, []);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (stores?.error) throw stores.error;
  return isSettled;
}
