import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppEffects } from '@/components/app/AppEffects';
import { AppProviders } from '@/components/app/AppProviders';
import { useStartup } from '@/components/app/useStartup';
import { ResumeOffer } from '@/components/navigation/ResumeOffer';
import { PlaceSheet } from '@/components/places/PlaceSheet';

export { AppErrorBoundary as ErrorBoundary } from '@/components/app/AppErrorBoundary';

export default function RootLayout(): ReactNode {
  const isReady = useStartup();
  if (!isReady) return null;
  return (
    <AppProviders>
      <AppEffects />
      <Stack screenOptions={{ headerShown: false }} />
      <PlaceSheet />
      <ResumeOffer />
    </AppProviders>
  );
}
