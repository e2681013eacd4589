import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceSearch } from '@/api/search';
import { useListCenter } from '@/car/useNearbyStations';
import { createResultTarget } from '@/components/search/resultTarget';
import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { SearchResult } from '@/services/routing';
import { getTargetKey, useFavourites, type Favourite } from '@/store/favouritesStore';
import { useRecentsStore } from '@/store/recentsStore';

import { CarList } from './CarList';
import { FavouriteRow, SearchResultRow } from './DestinationRows';

const DEBOUNCE_MS = 150;

interface ResultListProps {
  text: string;
  onSelectResult: (result: SearchResult) => void;
  onClear: () => void;
}

export function ResultList({ text, onSelectResult, onClear }: ResultListProps): ReactNode {
  const { t } = useTranslation('search');
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const query = usePlaceSearch(debouncedText, useListCenter());
  const { data: results, error } = query;
  const isCurrent = text === debouncedText && !query.isPlaceholderData;

  if (error && !results) return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  if (!results || (results.length === 0 && !isCurrent)) return <SkeletonList rowCount={3} />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        color="secondary"
        title={t('empty.title', { text })}
        action={{ label: t('empty.action'), onPress: onClear }}
      />
    );
  }
  return (
    <CarList>
      {results.map((result) => (
        <SearchResultRow key={result.id} place={result} onSelect={onSelectResult} />
      ))}
    </CarList>
  );
}

interface SuggestionListProps {
  onSelectResult: (result: SearchResult) => void;
  onSelectFavourite: (favourite: Favourite) => void;
}

/** Recent searches, then favourites: what remains without a keyboard or a microphone. */
export function SuggestionList({
  onSelectResult,
  onSelectFavourite,
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation(['search', 'car']);
  const recents = useRecentsStore((state) => state.places);
  const recentKeys = new Set(recents.map((place) => getTargetKey(createResultTarget(place))));
  const favourites = useFavourites().filter((place) => !recentKeys.has(getTargetKey(place)));

  if (recents.length + favourites.length === 0) {
    return <EmptyState icon={Search} title={t('intro.title')} message={t('car:search.intro')} />;
  }
  return (
    <CarList>
      {recents.map((place) => (
        <SearchResultRow key={place.id} place={place} onSelect={onSelectResult} />
      ))}
      {favourites.map((place) => (
        <FavouriteRow key={place.id} place={place} onSelect={onSelectFavourite} />
      ))}
    </CarList>
  );
}
