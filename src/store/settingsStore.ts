import { getLocales } from 'expo-localization';

import type { Language } from '@/i18n/resources';
import type { ColorScheme } from '@/theme/tokens';
import type { UnitSystem } from '@/utils/formatters';

import { createPersistedStore } from './createPersistedStore';

export interface Settings {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  units: UnitSystem;
  /** The fuel whose prices lists and pins show. */
  fuelType: 'E10' | 'E5' | 'DIESEL' | 'CNG' | 'LPG';
}

/** Hardly any station in these countries sells E10, so a list of its prices would be empty. */
const E5_REGION_CODES = ['AD', 'CH', 'ES', 'GR', 'HR', 'IT', 'LI', 'MT', 'PT', 'SI'];

export function getDefaultFuelType(regionCode: string | null | undefined): Settings['fuelType'] {
  return E5_REGION_CODES.includes(regionCode ?? '') ? 'E5' : 'E10';
}

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  initialState: {
    language: 'system',
    theme: 'system',
    units: 'metric',
    fuelType: getDefaultFuelType(getLocales()[0]?.regionCode),
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
