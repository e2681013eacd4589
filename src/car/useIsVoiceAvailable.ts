import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/services';

/** Checked again on focus and in the foreground, since the permission can change in between. */
export function useIsVoiceAvailable(): boolean {
  const { speechRecognition } = useServices();
  const isAppActive = useIsAppActive();
  const [isAvailable, setIsAvailable] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isAppActive) return;
      speechRecognition.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    }, [isAppActive, speechRecognition]),
  );
  return isAvailable;
}
