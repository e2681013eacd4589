import { useSyncExternalStore } from 'react';

import { getLanguage, getLocale, i18n } from '@/i18n';
import { useSettingsStore } from '@/store/settingsStore';
import { createFormatters, type Formatters } from '@/utils/formatters';

let cached: { key: string; formatters: Formatters } | undefined;

/** The formatters for the current language and units, for code outside React. */
export function getFormatters(): Formatters {
  const settings = useSettingsStore.getState();
  const key = `${settings.language}/${settings.units}`;
  if (cached?.key !== key) {
    const language = getLanguage();
    const t = i18n.getFixedT(language);
    cached = { key, formatters: createFormatters(getLocale(language), settings.units, t) };
  }
  return cached.formatters;
}

export function useFormatters(): Formatters {
  return useSyncExternalStore(useSettingsStore.subscribe, getFormatters);
}
