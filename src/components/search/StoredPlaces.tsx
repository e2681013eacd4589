import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Section, showUndoToast } from '@/components/ui';
import { useFavourites } from '@/store/favouritesStore';
import { clearRecents, useRecentsStore } from '@/store/recentsStore';
import { getDistanceM, type LatLng } from '@/utils/geo';
import { containsText } from '@/utils/text';

import { ClearableSection } from './ClearableSection';
import { ResultRow, SearchRow } from './SearchRow';
import type { SearchActions } from './useSearchActions';

const MAX_SHOWN_RECENT_COUNT = 6;
const MAX_SHOWN_FAVOURITE_COUNT = 30;
const MAX_MATCHING_FAVOURITE_COUNT = 3;

interface StoredPlacesProps {
  /** Lists only the places that contain this text. */
  text: string;
  /** The server's results already include the matching recents. */
  showsRecents: boolean;
  position: LatLng | null;
  actions: SearchActions;
}

/** Recent searches and favourites, which need no connection. */
export function StoredPlaces({
  text,
  showsRecents,
  position,
  actions,
}: StoredPlacesProps): ReactNode {
  const { t } = useTranslation('search');
  const recents = useRecentsStore((state) => state.places)
    .filter(({ label }) => showsRecents && containsText(label, text))
    .slice(0, MAX_SHOWN_RECENT_COUNT);
  const favourites = useFavourites()
    .filter(({ label }) => containsText(label, text))
    .slice(0, text ? MAX_MATCHING_FAVOURITE_COUNT : MAX_SHOWN_FAVOURITE_COUNT);
  if (!text && recents.length === 0 && favourites.length === 0) {
    return <EmptyState icon={Search} title={t('intro.title')} message={t('intro.message')} />;
  }
  return (
    <>
      {recents.length > 0 && (
        <ClearableSection
          title={t('recents')}
          onClear={() => showUndoToast(t('recentsCleared'), clearRecents('places'))}
        >
          {recents.map((result) => (
            <ResultRow
              key={`${result.kind}/${result.id}`}
              result={result}
              position={position}
              onPress={actions.selectResult}
            />
          ))}
        </ClearableSection>
      )}
      {favourites.length > 0 && (
        <Section title={t('favourites')}>
          {favourites.map((favourite) => (
            <SearchRow
              key={favourite.id}
              icon={Star}
              color="star"
              title={favourite.label}
              subtitle={favourite.address}
              distanceM={position && getDistanceM(position, favourite)}
              onPress={() => actions.selectFavourite(favourite)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
