import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/components/map/MapCanvas';
import { Chip, ChipRow, IconButton, OfflineBadge, useBottomClearance } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import { NO_PADDING } from '@/services/mapView';
import { selectLayer } from '@/store/browseStore';
import { useLocationStore } from '@/store/locationStore';
import { closePlace, usePlaceStore } from '@/store/placeStore';

import { placeCategories, useSelectedCategory } from './categories';
import { DemoBadge } from './DemoBadge';
import { FilterButton } from './FilterButton';
import { LocationPrompt } from './LocationPrompt';
import { PLACE_SHEET_HEIGHT_RATIO } from './PlaceSheet';
import { useCategoryFilters } from './useCategoryFilters';
import { AREA_ZOOM, useHomeCamera } from './useHomeCamera';
import { usePlacesMap } from './usePlacesMap';
import { useRevealedPlace } from './useRevealedPlace';

export function MapHome(): ReactNode {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const sheetHeight = useWindowDimensions().height * PLACE_SHEET_HEIGHT_RATIO;
  const sheetPadding = { ...NO_PADDING, top: insets.top + 100, bottom: sheetHeight };
  const requestLocation = useRequestLocation();
  const category = useSelectedCategory();
  const filters = useCategoryFilters(category);
  const selectedPlace = usePlaceStore((state) => state.selectedPlace);
  const { camera, moveCamera, handleGestureStart } = useHomeCamera(sheetPadding);
  const { mapProps, viewport, pins, isUnreachable, offlineSince } = usePlacesMap(
    category,
    filters,
    moveCamera,
  );
  const [cardsHeight, setCardsHeight] = useState(0);

  // The sheet is not modal here, so it would otherwise stay open over the next screen.
  useFocusEffect(useCallback(() => closePlace, []));

  useRevealedPlace(viewport, sheetPadding, moveCamera);

  async function locate(): Promise<void> {
    if (!useLocationStore.getState().position) await requestLocation();
    const { position } = useLocationStore.getState();
    if (position)
      moveCamera({
        center: position,
        zoom: Math.max(AREA_ZOOM, viewport?.zoom ?? 0),
        bearing: 0,
        pitch: 0,
      });
  }

  const sideInsets = { left: insets.left, right: insets.right };
  return (
    <View className="flex-1">
      <MapCanvas
        camera={camera}
        onGestureStart={handleGestureStart}
        attributionInsets={{
          left: insets.left,
          right: insets.right + 64,
          bottom: selectedPlace ? sheetHeight : bottomClearance + cardsHeight,
        }}
        {...mapProps}
      />

      <View
        pointerEvents="box-none"
        className="absolute gap-1"
        style={{ top: insets.top + 8, ...sideInsets }}
      >
        <ChipRow>
          {placeCategories.map((option) => (
            <Chip
              key={option.layer}
              floating
              role="radio"
              label={option.getTexts().name}
              icon={option.icon}
              color={option.color}
              selected={option === category}
              onPress={() => selectLayer(option.layer)}
            />
          ))}
        </ChipRow>
        <View pointerEvents="none" className="flex-row flex-wrap items-center gap-2 px-4">
          {isUnreachable && <OfflineBadge updatedAt={offlineSince ?? undefined} />}
          <View>
            <DemoBadge solid />
          </View>
        </View>
      </View>

      <View
        pointerEvents="box-none"
        className="absolute px-3.5"
        style={{ bottom: bottomClearance, ...sideInsets }}
      >
        <View pointerEvents="box-none" className="gap-2.5 self-end pb-2.5">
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
            onPress={locate}
          />
        </View>
        <View
          className="w-full max-w-lg"
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
        >
          <LocationPrompt floating className="mb-2.5" />
          {category.MapSummary && pins && viewport && (
            <category.MapSummary pins={pins} bounds={viewport.bounds} filters={filters} />
          )}
        </View>
      </View>
    </View>
  );
}
