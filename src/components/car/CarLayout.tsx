import { router, Stack, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { LargeTargetsContext } from '@/components/ui';
import { useServices } from '@/services';
import { useCarStore, useIsVehicleStopped } from '@/store/carStore';
import { selectHasSession, useNavigationStore } from '@/store/navigationStore';
import { palettes, ThemeScope } from '@/theme';

const KEEP_AWAKE_TAG = 'carMode';

const screenOptions = {
  headerShown: false,
  animation: 'fade',
  contentStyle: { backgroundColor: palettes.dark.background },
} as const;

/** Leaves car mode on disconnection. A running session continues on the phone's screen. */
function useExitOnDisconnect(): void {
  const navigation = useNavigation();
  const isConnected = useCarStore((state) => state.isConnected);
  useEffect(() => {
    // At launch, the connection is reported between this render and this effect.
    if (isConnected || useCarStore.getState().isConnected) return;
    if (selectHasSession(useNavigationStore.getState())) router.replace('/navigation');
    else if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [isConnected, navigation]);
}

function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    const logError = (error: unknown) => console.warn('The wake lock failed:', error);
    keepAwake.activate(KEEP_AWAKE_TAG).catch(logError);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG).catch(logError);
  }, [keepAwake]);
}

/** The stack of car screens: always dark, with large targets and the display on. */
export function CarLayout(): ReactNode {
  const isStopped = useIsVehicleStopped();
  useExitOnDisconnect();
  useKeepAwake();
  useEffect(() => {
    if (!isStopped) Keyboard.dismiss();
  }, [isStopped]);

  return (
    <ThemeScope scheme="dark">
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      <StatusBar style="light" />
      <LargeTargetsContext value>
        <Stack screenOptions={screenOptions} />
      </LargeTargetsContext>
    </ThemeScope>
  );
}
