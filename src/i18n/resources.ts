import * as de from './locales/de';
import * as en from './locales/en';

export const resources = { en, de };

export type Language = keyof typeof resources;

/** Each language's name in that language. */
export const languageNames: Record<Language, string> = { en: 'English', de: 'Deutsch' };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
