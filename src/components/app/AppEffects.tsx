import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { useAccountSync } from '@/account/useAccountSync';
import { useCarConnection } from '@/car/useCarConnection';
import { showToast } from '@/components/ui';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useLocationTracking } from '@/hooks/useLocation';
import { i18n } from '@/i18n';
import { subscribeToWriteErrors } from '@/store/createPersistedStore';

/** Lets stale queries refetch when the app returns to the foreground or regains a connection. */
function useRefetchTriggers(): void {
  const isAppActive = useIsAppActive();
  const { isConnected = true } = useNetworkState();
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
}

/** Hosts the hooks that run for as long as the app does. */
export function AppEffects(): null {
  useAccountSync();
  useCarConnection();
  useLocationTracking();
  useLiveUpdates();
  useRefetchTriggers();
  useEffect(() => subscribeToWriteErrors(() => showToast(i18n.t('errors.storage'))), []);
  return null;
}
