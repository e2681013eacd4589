import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ErrorState, Section, SkeletonList } from '@/components/ui';
import type { SearchResult } from '@/services/routing';
import type { LatLng } from '@/utils/geo';

import { groupResults } from './resultStyle';
import { ResultRow } from './SearchRow';

interface SearchResultsProps {
  text: string;
  query: UseQueryResult<SearchResult[]>;
  /** Whether `query` holds the results of `text`, rather than those of earlier input. */
  isCurrent: boolean;
  position: LatLng | null;
  onSelect: (result: SearchResult) => void;
  onClear: () => void;
}

export function SearchResults({
  text,
  query,
  isCurrent,
  position,
  onSelect,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');
  const { data: results, error, refetch } = query;
  if (error && !results) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!results || (results.length === 0 && !isCurrent)) return <SkeletonList rowCount={4} />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        color="secondary"
        title={t('empty.title', { text })}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onClear }}
      />
    );
  }
  return (
    <View testID="search-results" className="gap-5">
      {groupResults(results).map(([group, members]) => (
        <Section key={group} title={t(`groups.${group}`)}>
          {members.map((result) => (
            <ResultRow key={result.id} result={result} position={position} onPress={onSelect} />
          ))}
        </Section>
      ))}
    </View>
  );
}
