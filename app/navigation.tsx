import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationScreen } from '@/components/navigation/NavigationScreen';

export default function NavigationRoute(): ReactNode {
  const { intro } = useLocalSearchParams<{ intro?: 'overview' }>();
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      <NavigationScreen startsWithOverview={intro === 'overview'} />
    </>
  );
}
