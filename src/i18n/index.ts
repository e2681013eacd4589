// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettingsStore } from '@/store/settingsStore';

import { resources, type Language } from './resources';

export { languageNames, type Language } from './resources';

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** The language of the setting, else the first supported language of the device, else English. */
export function getLanguage(): Language {
  const { language } = useSettingsStore.getState();
  if (language !== 'system') return language;
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  return deviceLanguages.find(isSupportedLanguage) ?? 'en';
}

/**
 * The BCP 47 tag for formats and speech: `language` in the device's regional variant. Without one,
 * Portuguese is `pt-PT`, because the bare tag `pt` resolves to Brazilian Portuguese.
 */
export function getLocale(language: string): string {
  return (
    getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ??
    (language === 'pt' ? 'pt-PT' : language)
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLanguage(),
  fallbackLng: 'en',
  ns: Object.keys(resources.en),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe((settings, previousSettings) => {
  if (settings.language !== previousSettings.language) void i18n.changeLanguage(getLanguage());
});
