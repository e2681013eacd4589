import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CarModeButton } from '@/components/car/CarModeButton';
import { openPlanner } from '@/components/routing/openRoute';
import { IconButton } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import type { MapCamera, MapViewport } from '@/services/mapView';
import { useLocationStore } from '@/store/locationStore';

import { FilterButton } from './FilterButton';
import type { PlaceCategory } from './types';
import { AREA_ZOOM } from './useHomeCamera';

interface MapButtonsProps {
  category: PlaceCategory;
  viewport: MapViewport | null;
  moveCamera: (camera: MapCamera) => void;
}

/** Map Home's car mode, filter, locate and route buttons: a column, or a row in landscape. */
export function MapButtons({ category, viewport, moveCamera }: MapButtonsProps): ReactNode {
  const { t } = useTranslation(['map', 'search']);
  const { width, height } = useWindowDimensions();
  const requestLocation = useRequestLocation();

  async function showPosition(): Promise<void> {
    if (!useLocationStore.getState().position) await requestLocation();
    const { position } = useLocationStore.getState();
    if (!position) return;
    const zoom = Math.max(AREA_ZOOM, viewport?.zoom ?? 0);
    moveCamera({ center: position, zoom, bearing: 0, pitch: 0 });
  }

  return (
    <View
      pointerEvents="box-none"
      className={`items-center gap-2.5 pb-2.5 ${width > height ? 'absolute bottom-0 right-3.5 flex-row' : 'self-end'}`}
    >
      <CarModeButton />
      {viewport && (
        <FilterButton
          key={category.layer}
          category={category}
          center={viewport.center}
          variant="floating"
        />
      )}
      <IconButton
        icon={LocateFixed}
        label={t('location.locate')}
        variant="floating"
        color="tint"
        onPress={showPosition}
      />
      <IconButton
        icon={Route}
        label={t('search:planRoute')}
        variant="primary"
        size={52}
        onPress={openPlanner}
      />
    </View>
  );
}
