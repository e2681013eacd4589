import * as de from '../../src/i18n/locales/de';
import * as en from '../../src/i18n/locales/en';

/** The app's strings in a project's locale, for finding controls by name. */
export function getStrings(locale: string | undefined): typeof en {
  return locale?.startsWith('de') ? de : en;
}
