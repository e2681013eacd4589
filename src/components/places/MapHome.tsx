import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/components/map/MapCanvas';
import { SearchPill } from '@/components/search/SearchPill';
import { useDropPin } from '@/components/search/useDropPin';
import { TrafficChip, TrafficLayerCard, useTrafficLayer } from '@/components/traffic/TrafficLayer';
import { OfflineBadge, useBottomClearance } from '@/components/ui';
import { NO_PADDING } from '@/services/mapView';
import { closePlace, usePlaceStore } from '@/store/placeStore';

import { useSelectedCategory } from './categories';
import { DemoBadge } from './DemoBadge';
import { LayerChips } from './LayerChips';
import { LocationPrompt } from './LocationPrompt';
import { MapButtons } from './MapButtons';
import { usePlaceSheetHeight } from './PlaceSheet';
import { useCategoryFilters } from './useCategoryFilters';
import { useHomeCamera } from './useHomeCamera';
import { usePlacesMap } from './usePlacesMap';
import { useRevealedPlace } from './useRevealedPlace';

const TOP_CONTROLS_HEIGHT = 156;
const BUTTON_COLUMN_WIDTH = 64;

export function MapHome(): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomClearance();
  const sheetHeight = usePlaceSheetHeight();
  const sheetPadding = { ...NO_PADDING, top: top + TOP_CONTROLS_HEIGHT, bottom: sheetHeight };
  const [cardsHeight, setCardsHeight] = useState(0);

  const category = useSelectedCategory();
  const filters = useCategoryFilters(category);
  const isSheetOpen = usePlaceStore((state) => state.selectedPlace !== null);
  const { camera, moveCamera, handleGestureStart } = useHomeCamera(sheetPadding);
  const { mapProps, viewport, pins, isUnreachable, offlineSince } = usePlacesMap(
    category,
    filters,
    moveCamera,
  );
  const dropPin = useDropPin();
  const traffic = useTrafficLayer(viewport);

  useRevealedPlace(viewport, sheetPadding, moveCamera);
  // The sheet is not modal here, so it would otherwise stay open over the next screen.
  useFocusEffect(useCallback(() => closePlace, []));

  return (
    <View className="flex-1">
      <MapCanvas
        camera={camera}
        onGestureStart={handleGestureStart}
        onLongPress={dropPin}
        attributionInsets={{
          left,
          right: right + BUTTON_COLUMN_WIDTH,
          bottom: isSheetOpen ? sheetHeight : bottom + cardsHeight,
        }}
        {...mapProps}
        overlays={[traffic.flowOverlay, ...mapProps.overlays, traffic.incidentOverlay]}
        onPress={(position) => {
          traffic.clearSelection();
          mapProps.onPress?.(position);
        }}
      />

      <View pointerEvents="box-none" className="absolute" style={{ top: top + 8, left, right }}>
        <SearchPill />
        <LayerChips selectedCategory={category} />
        <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-2 px-4">
          <TrafficChip />
          {isUnreachable && <OfflineBadge updatedAt={offlineSince ?? undefined} />}
          <View>
            <DemoBadge solid />
          </View>
        </View>
      </View>

      <View pointerEvents="box-none" className="absolute px-3.5" style={{ bottom, left, right }}>
        {!isSheetOpen && (
          <MapButtons category={category} viewport={viewport} moveCamera={moveCamera} />
        )}
        <View
          className="w-full max-w-md"
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
        >
          <LocationPrompt floating className="mb-2.5" />
          <TrafficLayerCard layer={traffic} />
          {category.MapSummary && pins && viewport && (
            <category.MapSummary pins={pins} bounds={viewport.bounds} filters={filters} />
          )}
        </View>
      </View>
    </View>
  );
}
