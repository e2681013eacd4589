import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/services';
import { recordSpeed, setCarConnected, useCarStore } from '@/store/carStore';
import { closePlace } from '@/store/placeStore';

/** Keeps the car store current and opens car mode on connection. Called once, at the root. */
export function useCarConnection(): void {
  const { carConnection } = useServices();
  const isConnected = useCarStore((state) => state.isConnected);
  const pathname = usePathname();

  useEffect(
    () => carConnection.subscribe({ onConnectionChange: setCarConnected, onSpeed: recordSpeed }),
    [carConnection],
  );

  useEffect(() => {
    if (!isConnected || /^\/car(\/|$)/.test(pathname)) return;
    Keyboard.dismiss();
    closePlace();
    // The phone's Navigation screen must unmount, or its map and sheets would stay active.
    if (pathname === '/navigation') router.replace('/car/navigation');
    else router.push('/car');
  }, [isConnected, pathname]);
}
