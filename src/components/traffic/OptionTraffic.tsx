import Clock from 'lucide-react-native/icons/clock';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { DetailRow, DetailSection } from '@/components/routing/options/DetailRow';
import { Badge, Button, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption, RouteRequest } from '@/services/routing';
import { usePlannedRouteStore } from '@/store/trafficStore';
import { isMotorised } from '@/store/vehiclesStore';

import { FlowLegend } from './FlowLegend';
import { getDelayColor, incidentStyles } from './incidentStyle';
import { openTraffic } from './openTraffic';

const MAX_ROW_COUNT = 3;

/** Makes `option` the route of the Traffic screen. */
export function usePlannedRoute(option: RouteOption | undefined, request: RouteRequest): void {
  useEffect(() => {
    const hasTraffic = option && isMotorised(request.profile.type);
    usePlannedRouteStore.setState({ route: hasTraffic ? { option, stops: request.stops } : null });
  }, [option, request]);
}

export function TrafficBadges({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDuration } = useFormatters();
  const { trafficDelayS, incidents } = option;
  const delayColor = getDelayColor(trafficDelayS);
  return (
    <>
      {delayColor && (
        <Badge
          icon={Clock}
          color={delayColor}
          label={t('delay', { duration: formatDuration(trafficDelayS) })}
        />
      )}
      {incidents.length > 0 && (
        <Badge
          icon={TrafficCone}
          color={incidents.some(({ isBlocking }) => isBlocking) ? 'error' : 'priceMid'}
          label={t('count', { count: incidents.length })}
        />
      )}
    </>
  );
}

/** The traffic section of the expanded option card. */
export function OptionTraffic({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance, formatDuration } = useFormatters();
  const { incidents, flow } = option;
  return (
    <DetailSection title={t('title')}>
      {incidents
        .slice(0, MAX_ROW_COUNT)
        .map(({ id, kind, title, road, delayS, distanceAlongM }) => (
          <Pressable
            key={id}
            role="button"
            className="min-h-11 justify-center active:opacity-60"
            onPress={() => openTraffic({ view: 'planned', incidentId: id })}
          >
            <DetailRow
              icon={incidentStyles[kind].icon}
              iconColor={incidentStyles[kind].color}
              title={title}
              note={[road, t('after', { distance: formatDistance(distanceAlongM) })]
                .filter(Boolean)
                .join(' · ')}
              value={delayS && getDelayColor(delayS) ? `+${formatDuration(delayS)}` : ''}
            />
          </Pressable>
        ))}
      {incidents.length === 0 && (
        <Text variant="footnote">{t(flow.length > 0 ? 'empty.route' : 'noRouteData')}</Text>
      )}
      {flow.length > 0 && <FlowLegend isForRoute />}
      {incidents.length > 0 && (
        <Button
          label={t('showAll')}
          variant="plain"
          size="small"
          onPress={() => openTraffic({ view: 'planned' })}
        />
      )}
    </DetailSection>
  );
}
