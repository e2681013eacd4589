import { useTranslation } from 'react-i18next';

/** Names a country by its ISO 3166-1 code. The names are CLDR's; Hermes has no Intl.DisplayNames. */
export function useCountryName(): (code: string) => string {
  const { t } = useTranslation('countries');
  return (code) => t(code, { defaultValue: code });
}
