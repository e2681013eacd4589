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

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  initialState: { language: 'system', theme: 'system', units: 'metric', fuelType: 'E10' },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
