import { useIsFocused } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTrafficMap, type TrafficIncident } from '@/api/traffic';
import { Card, Chip, Icon, Text } from '@/components/ui';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import type { MapOverlay, MapViewport } from '@/services/mapView';
import { useTrafficSettingsStore } from '@/store/trafficStore';
import { getMapArea } from '@/utils/mapArea';

import { FlowLegend } from './FlowLegend';
import { IncidentRow } from './IncidentRow';
import { openTraffic } from './openTraffic';
import { useAreaFlowOverlay, useIncidentOverlay } from './useTrafficOverlays';

interface TrafficLayer {
  isVisible: boolean;
  status: 'loading' | 'failed' | 'noFlow' | 'ready';
  flowOverlay: MapOverlay;
  incidentOverlay: MapOverlay;
  selectedIncident: TrafficIncident | undefined;
  clearSelection: () => void;
}

/** Map Home's traffic, which is drawn together with any category of places. */
export function useTrafficLayer(viewport: MapViewport | null): TrafficLayer {
  const isVisible = useTrafficSettingsStore((state) => state.isLayerVisible);
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const bounds = isVisible && isFocused && viewport ? getMapArea(viewport).bounds : null;
  const query = useTrafficMap(bounds);
  // Colours that can no longer be refreshed would pass for the current traffic.
  const hasFailed = useIsUnreachable(query);
  const traffic = isVisible && !hasFailed ? query.data : undefined;
  const loadedStatus = traffic?.flow.length === 0 ? 'noFlow' : 'ready';
  return {
    isVisible,
    status: hasFailed ? 'failed' : traffic ? loadedStatus : 'loading',
    flowOverlay: useAreaFlowOverlay(traffic?.flow),
    incidentOverlay: useIncidentOverlay(traffic?.incidents, selectedId, setSelectedId),
    selectedIncident: traffic?.incidents.find(({ id }) => id === selectedId),
    clearSelection: () => setSelectedId(null),
  };
}

export function TrafficChip(): ReactNode {
  const { t } = useTranslation('traffic');
  const isVisible = useTrafficSettingsStore((state) => state.isLayerVisible);
  return (
    <Chip
      floating
      label={t('title')}
      icon={TrafficCone}
      color="priceMid"
      selected={isVisible}
      onPress={() => useTrafficSettingsStore.setState({ isLayerVisible: !isVisible })}
    />
  );
}

/** The selected incident, or the legend, which leads to the list. */
export function TrafficLayerCard({ layer }: { layer: TrafficLayer }): ReactNode {
  const { t } = useTranslation('traffic');
  const { isVisible, status, selectedIncident, clearSelection } = layer;
  if (!isVisible) return null;
  return (
    <View className="mb-2.5">
      {selectedIncident ? (
        <IncidentRow floating incident={selectedIncident} onPress={clearSelection} />
      ) : (
        <Card floating>
          <Pressable
            role="button"
            className="min-h-11 flex-row items-center gap-2 py-2 pl-3.5 pr-2 active:opacity-60"
            onPress={() => openTraffic({ view: 'nearby' })}
          >
            <View className="flex-1 gap-1">
              <Text variant="footnote" weight="semibold">
                {t(`layer.${status}`)}
              </Text>
              <FlowLegend />
            </View>
            <Icon icon={ChevronRight} color="secondary" size={20} />
          </Pressable>
        </Card>
      )}
    </View>
  );
}
