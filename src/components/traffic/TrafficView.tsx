import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { TrafficIncident } from '@/api/traffic';
import { MapCanvas } from '@/components/map/MapCanvas';
import { useBottomClearance } from '@/components/ui';
import type { MapCamera, MapOverlay } from '@/services/mapView';
import type { Bounds } from '@/utils/geo';
import { playSelectionHaptic } from '@/utils/haptics';

import { IncidentRow } from './IncidentRow';
import { useIncidentOverlay } from './useTrafficOverlays';

const MAP_HEIGHT_RATIO = 0.3;
const INCIDENT_ZOOM = 13.5;
const MAP_PADDING = { top: 44, right: 28, bottom: 28, left: 28 };

interface TrafficViewProps<Incident> {
  incidents: Incident[];
  initialIncidentId?: string;
  /** The area that the map shows while no incident is selected. Memoise it. */
  bounds: Bounds;
  /** Drawn below the incident icons. */
  overlays: MapOverlay[];
  header: ReactElement;
  footer: ReactElement;
  emptyState: ReactElement;
  describeDistance: (incident: Incident) => string | undefined;
  onEndReached?: () => void;
}

/** A map above a list of incidents. Selecting one in either shows it in both. */
export function TrafficView<Incident extends TrafficIncident>({
  incidents,
  initialIncidentId,
  bounds,
  overlays,
  header,
  footer,
  emptyState,
  describeDistance,
  onEndReached,
}: TrafficViewProps<Incident>): ReactNode {
  const window = useWindowDimensions();
  const bottomClearance = useBottomClearance();
  const list = useRef<FlatList<Incident>>(null);
  const [selectedId, setSelectedId] = useState(initialIncidentId ?? null);
  const { lat, lng } = incidents.find(({ id }) => id === selectedId) ?? {};
  const isLandscape = window.width > window.height;

  const camera = useMemo<MapCamera>(
    () =>
      lat === undefined || lng === undefined
        ? { bounds, padding: MAP_PADDING }
        : { center: { lat, lng }, zoom: INCIDENT_ZOOM },
    [bounds, lat, lng],
  );
  const incidentOverlay = useIncidentOverlay(incidents, selectedId, (incidentId) => {
    setSelectedId(incidentId);
    const index = incidents.findIndex(({ id }) => id === incidentId);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  function toggleSelection(incidentId: string): void {
    playSelectionHaptic();
    setSelectedId(incidentId === selectedId ? null : incidentId);
  }

  return (
    <View className={`flex-1 gap-3 ${isLandscape ? 'flex-row-reverse' : 'flex-col'}`}>
      <View
        className={`overflow-hidden rounded-card ${isLandscape ? 'mb-3 mr-3 flex-1' : 'mx-4'}`}
        style={isLandscape ? undefined : { height: window.height * MAP_HEIGHT_RATIO }}
      >
        <MapCanvas
          key={String(isLandscape)}
          camera={camera}
          overlays={[...overlays, incidentOverlay]}
        />
      </View>
      <FlatList
        ref={list}
        data={incidents}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        style={{ flex: 1 }}
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: 16,
          paddingBottom: bottomClearance + 16,
        }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <IncidentRow
            incident={item}
            distanceText={describeDistance(item)}
            isSelected={item.id === selectedId}
            onPress={() => toggleSelection(item.id)}
          />
        )}
        onEndReached={onEndReached}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
      />
    </View>
  );
}
