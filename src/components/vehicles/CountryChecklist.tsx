import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoutingCountries } from '@/api/routes';
import { ErrorState, OptionRow, Section, SkeletonList, Text } from '@/components/ui';
import { useCountryName } from '@/hooks/useCountryName';
import type { RoutingCountries } from '@/services/routing';
import { toggleValue } from '@/utils/arrays';
import { containsText } from '@/utils/text';

interface CountryChecklistProps {
  list: keyof RoutingCountries;
  selectedCodes: string[];
  onChange: (codes: string[]) => void;
  filterText?: string;
}

/** One of the server's country lists, sorted by name, with a check mark on each selected one. */
export function CountryChecklist({
  list,
  selectedCodes,
  onChange,
  filterText = '',
}: CountryChecklistProps): ReactNode {
  const { t, i18n } = useTranslation('routing');
  const getCountryName = useCountryName();
  const { data, error, refetch } = useRoutingCountries();
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  const collator = new Intl.Collator(i18n.language);
  const countries = [...new Set([...data[list], ...selectedCodes])]
    .map((code) => ({ code, name: getCountryName(code), isSelected: selectedCodes.includes(code) }))
    .filter(({ name }) => containsText(name, filterText))
    .sort((first, second) => collator.compare(first.name, second.name));
  if (countries.length === 0) return <Text color="secondary">{t('avoid.noCountry')}</Text>;
  return (
    <Section>
      {countries.map(({ code, name, isSelected }) => (
        <OptionRow
          key={code}
          role="checkbox"
          title={name}
          selected={isSelected}
          onPress={() => onChange(toggleValue(selectedCodes, code))}
        />
      ))}
    </Section>
  );
}
