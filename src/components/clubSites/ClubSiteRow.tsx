import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubSite } from '@/api/clubSites';
import { DistanceText } from '@/components/places/DistanceText';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { PlaceRow } from '@/components/places/PlaceRow';
import { IconTile } from '@/components/ui';
import type { FavouriteTarget } from '@/store/favouritesStore';

import { kindStyles } from './clubSiteKinds';

interface ClubSiteRowProps {
  item: ClubSite;
  target: FavouriteTarget;
}

export function ClubSiteRow({ item: site, target }: ClubSiteRowProps): ReactNode {
  const { t } = useTranslation('clubSites');
  return (
    <PlaceRow
      target={target}
      subtitle={[t(`kinds.${site.kind}`), site.city].filter(Boolean).join(' · ')}
      leading={<IconTile icon={kindStyles[site.kind].icon} color="club" size={44} />}
    >
      <DistanceText distanceM={site.distanceM} />
      <OpenStatusText status={site.openStatus} />
    </PlaceRow>
  );
}
