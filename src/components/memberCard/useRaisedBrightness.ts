import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/services';

/** The card also scans at normal brightness, so a refusal by the system needs no handling. */
function ignoreRefusal(): void {}

/** Keeps the screen at full brightness while the calling screen is visible. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;

  useEffect(() => {
    if (!isVisible) return;
    const raised = brightness.raiseBrightness().catch(ignoreRefusal);
    return () => void raised.then((restore) => restore?.()).catch(ignoreRefusal);
  }, [brightness, isVisible]);
}
