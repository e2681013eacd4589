import { useEffect, useState } from 'react';

/** Turns true with `isActive`, and false only `delayMs` after it. */
export function useLingeringValue(isActive: boolean, delayMs: number): boolean {
  const [isLingering, setIsLingering] = useState(isActive);
  if (isActive && !isLingering) setIsLingering(true);
  useEffect(() => {
    if (isActive) return;
    const timeout = setTimeout(() => setIsLingering(false), delayMs);
    return () => clearTimeout(timeout);
  }, [isActive, delayMs]);
  return isLingering;
}
