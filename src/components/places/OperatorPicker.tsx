import type { UseQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorState,
  ListRow,
  OptionRow,
  Section,
  Sheet,
  SkeletonList,
  Text,
  TextField,
} from '@/components/ui';
import { containsText } from '@/utils/text';

const MAX_VISIBLE_OPERATORS = 60;
/** The API's limit for a set-valued filter. */
const MAX_SELECTED_OPERATORS = 100;

/** `key` is the filter value; `name` is stored with it, to label the filter anywhere. */
export interface Operator {
  key: string;
  name: string;
}

interface OperatorPickerProps {
  /** The operators around the list's centre, most stations first. */
  operators: UseQueryResult<(Operator & { stationCount: number })[]>;
  selected: Operator[];
  onChange: (selected: Operator[]) => void;
  /** For a category whose `operators` are the server's matches for the search text. */
  onSearch?: (searchText: string) => void;
}

/** A row of the filter sheet that opens a searchable list of operators. */
export function OperatorPicker({
  operators,
  selected,
  onChange,
  onSearch,
}: OperatorPickerProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const [searchText, setSearchText] = useState('');
  // The selection at the time of opening comes first, and rows stay in place while it changes.
  const [pinned, setPinned] = useState<Operator[] | null>(null);
  const close = () => setPinned(null);

  const stationCounts = new Map(
    operators.data?.map(({ key, stationCount }) => [key, stationCount]),
  );
  const matches = [
    ...new Map(
      [...(pinned ?? []), ...(operators.data ?? [])].map(({ key, name }) => [key, { key, name }]),
    ).values(),
  ].filter(
    ({ key, name }) => (onSearch && stationCounts.has(key)) || containsText(name, searchText),
  );
  const isSelected = ({ key }: Operator) => selected.some((operator) => operator.key === key);

  function describeStationCount({ key }: Operator): string | undefined {
    const count = stationCounts.get(key);
    return count === undefined ? undefined : t('operators.stationCount', { count });
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearch?.(text);
  }

  function toggleOperator(operator: Operator): void {
    onChange(
      isSelected(operator)
        ? selected.filter(({ key }) => key !== operator.key)
        : [...selected, operator].slice(-MAX_SELECTED_OPERATORS),
    );
  }

  return (
    <>
      <ListRow
        title={t('operators.title')}
        value={
          selected.length > 1
            ? t('operators.selectedCount', { count: selected.length })
            : (selected[0]?.name ?? t('operators.all'))
        }
        onPress={() => {
          changeSearchText('');
          setPinned(selected);
        }}
      />
      <Sheet
        visible={pinned !== null}
        onClose={close}
        title={t('operators.title')}
        snapPoints={['100%']}
        header={
          <TextField
            label={t('operators.search')}
            placeholder={t('operators.search')}
            hideLabel
            icon={Search}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={changeSearchText}
          />
        }
        footer={<Button label={t('common:actions.done')} onPress={close} />}
      >
        {matches.length > 0 && (
          <Section
            footer={matches.length > MAX_VISIBLE_OPERATORS ? t('operators.more') : undefined}
          >
            {matches.slice(0, MAX_VISIBLE_OPERATORS).map((operator) => (
              <OptionRow
                key={operator.key}
                role="checkbox"
                title={operator.name}
                subtitle={describeStationCount(operator)}
                selected={isSelected(operator)}
                onPress={() => toggleOperator(operator)}
              />
            ))}
          </Section>
        )}
        {operators.isPending && <SkeletonList />}
        {operators.isLoadingError && (
          <ErrorState error={operators.error} onRetry={operators.refetch} />
        )}
        {operators.data && matches.length === 0 && (
          <Text color="secondary" className="py-8 text-center">
            {t('operators.noMatch')}
          </Text>
        )}
      </Sheet>
    </>
  );
}
