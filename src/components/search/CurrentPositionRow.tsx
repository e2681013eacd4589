import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReverseGeocoding } from '@/api/search';
import { Section } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import { formatCoordinates, type LatLng } from '@/utils/geo';

import type { PickedPlace } from './pickPlace';
import { SearchRow } from './SearchRow';

interface CurrentPositionRowProps {
  position: LatLng | null;
  onPress: (place: PickedPlace) => void;
}

export function CurrentPositionRow({ position, onPress }: CurrentPositionRowProps): ReactNode {
  const { t } = useTranslation('search');
  const requestLocation = useRequestLocation();
  const address = useReverseGeocoding(position).data?.label;
  return (
    <Section>
      <SearchRow
        icon={LocateFixed}
        color="route"
        title={t('currentPosition')}
        subtitle={position ? address : t('locationNeeded')}
        onPress={() =>
          position
            ? onPress({ ...position, label: address ?? formatCoordinates(position) })
            : void requestLocation()
        }
      />
    </Section>
  );
}
