import { useEffect, useState } from 'react';

const INTRO_DURATION_MS = 3500;

/** In `free` mode the driver has moved the map, and the camera stays where it is. */
export type CameraMode = 'follow' | 'overview' | 'free';

/** With `startsWithOverview`, the whole route is shown briefly before the camera follows. */
export function useCameraMode(
  startsWithOverview: boolean,
): [CameraMode, (mode: CameraMode) => void] {
  const [mode, setMode] = useState<CameraMode | 'intro'>(startsWithOverview ? 'intro' : 'follow');
  useEffect(() => {
    if (mode !== 'intro') return;
    const timeout = setTimeout(() => setMode('follow'), INTRO_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [mode]);
  return [mode === 'intro' ? 'overview' : mode, setMode];
}
