import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CampingFilters, Campsite, Facility } from '@/api/camping';
import { DistanceText } from '@/components/places/DistanceText';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Badge, Icon, IconTile, Text } from '@/components/ui';
import type { FavouriteTarget } from '@/store/favouritesStore';

import { campsiteKindIcons, facilityIcons } from './campingIcons';
import { RatingFigure } from './RatingFigure';

const MAX_ICON_COUNT = 6;
/** Below this window width, divided by the font scale, long names need the icon tile's width. */
const MIN_WIDTH_WITH_TILE = 370;

interface FacilityIconsProps {
  facilities: Facility[];
  /** The filter's facilities, which come first. */
  highlighted: Facility[];
}

function FacilityIcons({ facilities, highlighted }: FacilityIconsProps): ReactNode {
  const { t } = useTranslation('camping');
  const ordered = [
    ...facilities.filter((facility) => highlighted.includes(facility)),
    ...facilities.filter((facility) => !highlighted.includes(facility)),
  ];
  return (
    <View
      role="img"
      aria-label={ordered.map((facility) => t(`facilities.${facility}`)).join(', ')}
      className="flex-row items-center gap-2 pl-1"
    >
      {ordered.slice(0, MAX_ICON_COUNT).map((facility) => (
        <Icon
          key={facility}
          icon={facilityIcons[facility]}
          size={17}
          color={highlighted.includes(facility) ? 'camping' : 'secondary'}
        />
      ))}
      {ordered.length > MAX_ICON_COUNT && (
        <Text variant="caption" weight="semibold" color="secondary">
          +{ordered.length - MAX_ICON_COUNT}
        </Text>
      )}
    </View>
  );
}

interface CampsiteRowProps {
  item: Campsite;
  filters: CampingFilters;
  target: FavouriteTarget;
}

export function CampsiteRow({ item: site, filters, target }: CampsiteRowProps): ReactNode {
  const { t } = useTranslation('camping');
  const { width, fontScale } = useWindowDimensions();
  const hasTile = width / fontScale >= MIN_WIDTH_WITH_TILE;
  // The title of an unnamed site is already its kind.
  const subtitle = [site.name && t(`kinds.${site.kind}`), site.city].filter(Boolean).join(' · ');
  return (
    <PlaceRow
      target={target}
      subtitle={subtitle}
      leading={
        hasTile && <IconTile icon={campsiteKindIcons[site.kind]} color="camping" size={44} />
      }
      figure={site.rating !== null && <RatingFigure rating={site.rating} />}
    >
      <DistanceText distanceM={site.distanceM} />
      {site.rating === null && <RatingFigure rating={null} />}
      {site.facilities.length > 0 && (
        <FacilityIcons facilities={site.facilities} highlighted={filters.facilities} />
      )}
      {site.isFree && <Badge label={t('free')} color="camping" />}
    </PlaceRow>
  );
}
