import { createContext } from 'react';

export const LARGE_TARGET_SIZE = 72;

/** While true, as in car mode, every button is at least `LARGE_TARGET_SIZE` wide and high. */
export const LargeTargetsContext = createContext(false);
