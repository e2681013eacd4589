import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRouteTraffic } from '@/api/traffic';
import {
  createLineFeature,
  createMarkerFeatures,
} from '@/components/routing/options/routeFeatures';
import { createMarkerLayers, createSelectedLayers } from '@/components/routing/options/routeLayers';
import { EmptyState, OfflineBadge, SegmentedControl, Text } from '@/components/ui';
import { listRemainingIncidents } from '@/guidance/traffic';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import { useTrafficSettingsStore, type TrafficRoute } from '@/store/trafficStore';
import { useTheme } from '@/theme';
import {
  createFeatureCollection,
  fromCoordinates,
  getBounds,
  getBoundsAround,
  getDistanceM,
} from '@/utils/geo';

import { FlowLegend } from './FlowLegend';
import { RadiusSlider } from './RadiusSlider';
import { TrafficView } from './TrafficView';
import { useRouteFlowOverlay } from './useTrafficOverlays';

const SCOPES = ['route', 'start', 'destination'] as const;
type Scope = (typeof SCOPES)[number];

interface RouteTrafficViewProps extends TrafficRoute {
  /** How far the route has been driven. */
  progressM: number;
  initialIncidentId?: string;
}

export function RouteTrafficView({
  option,
  stops,
  progressM,
  initialIncidentId,
}: RouteTrafficViewProps): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance } = useFormatters();
  const theme = useTheme();
  const [scope, setScope] = useState<Scope>('route');
  const radiusM = useTrafficSettingsStore((state) => state.radiusKm) * 1000;
  const query = useRouteTraffic(option, progressM);
  const isUnreachable = useIsUnreachable(query);
  const traffic = query.data ?? option;
  const center = { route: undefined, start: stops[0], destination: stops.at(-1) }[scope];

  const incidents = useMemo(
    () =>
      listRemainingIncidents(traffic.incidents, progressM).filter(
        (incident) => !center || getDistanceM(center, incident) <= radiusM,
      ),
    [traffic, progressM, center, radiusM],
  );
  const line = useMemo(() => createLineFeature(option), [option]);
  const bounds = useMemo(
    () =>
      center
        ? getBoundsAround(center, radiusM)
        : getBounds(line.geometry.coordinates.map(fromCoordinates)),
    [center, radiusM, line],
  );
  useWatchedArea(bounds);
  const markers = useMemo(
    () => createFeatureCollection(createMarkerFeatures([...stops], [])),
    [stops],
  );
  const lineLayers = useMemo(() => createSelectedLayers(theme), [theme]);
  const markerLayers = useMemo(() => createMarkerLayers(theme), [theme]);
  const flowOverlay = useRouteFlowOverlay(line, traffic.flow);

  const destination = stops.at(-1)?.label;
  return (
    <TrafficView
      incidents={incidents}
      initialIncidentId={initialIncidentId}
      bounds={bounds}
      overlays={[
        { id: 'route-selected', data: line, layers: lineLayers },
        flowOverlay,
        { id: 'route-markers', data: markers, layers: markerLayers },
      ]}
      header={
        <View className="gap-2">
          <SegmentedControl
            label={t('scope.title')}
            options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
          {center && <RadiusSlider />}
          {isUnreachable && <OfflineBadge updatedAt={query.dataUpdatedAt || undefined} />}
          {incidents.length > 0 && (
            <Text variant="footnote" weight="semibold" color="secondary" className="px-1 pt-1">
              {[t('count', { count: incidents.length }), destination && t('to', { destination })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
        </View>
      }
      footer={
        <View className="items-center pt-2">
          <FlowLegend isForRoute />
        </View>
      }
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title={t('empty.title')}
          message={t(`empty.${scope}`, { distance: formatDistance(radiusM) })}
          action={center && { label: t('empty.showAll'), onPress: () => setScope('route') }}
        />
      }
      describeDistance={({ distanceAlongM }) =>
        t('after', {
          distance: formatDistance(Math.max(0, distanceAlongM - progressM)),
        })
      }
    />
  );
}
