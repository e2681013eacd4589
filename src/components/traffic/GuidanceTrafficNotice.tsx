import Ban from 'lucide-react-native/icons/ban';
import Zap from 'lucide-react-native/icons/zap';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Card, IconTile, LargeTargetsContext, Text } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { findNextIncident, type RouteIncident } from '@/guidance/traffic';
import { useFormatters } from '@/hooks/useFormatters';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useRouteOfferStore, type PendingOffer } from '@/store/trafficStore';

import { DelayText } from './DelayText';
import { incidentStyles } from './incidentStyle';
import { openTraffic } from './openTraffic';

const MAX_SHOWN_DISTANCE_M = 15_000;

function RouteOfferCard({ offer }: { offer: PendingOffer }): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance, formatDuration } = useFormatters();
  const controller = useNavigationController();
  const { avoidsClosure, savingS, route } = offer;
  const facts = [
    !avoidsClosure && t('offer.saving', { duration: formatDuration(savingS) }),
    avoidsClosure && t('offer.duration', { duration: formatDuration(route.option.durationS) }),
    formatDistance(route.option.distanceM),
    (route.option.tollCost > 0 || route.option.hasUnknownToll) && t('offer.tolls'),
  ];
  return (
    <Card floating role="alert" className="w-full max-w-md gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={avoidsClosure ? Ban : Zap} color={avoidsClosure ? 'error' : 'priceLow'} />
        <View className="flex-1">
          <Text variant="headline">{t(avoidsClosure ? 'offer.detour' : 'offer.faster')}</Text>
          <Text variant="footnote" color="secondary" tabular>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('offer.dismiss')}
          variant="secondary"
          className="flex-1"
          onPress={() => controller.dismissRouteOffer()}
        />
        <Button
          label={t('offer.accept')}
          className="flex-1"
          onPress={() => controller.acceptRouteOffer()}
        />
      </View>
    </Card>
  );
}

interface NextIncidentProps {
  incident: RouteIncident;
  distanceM: number;
}

function NextIncident({ incident, distanceM }: NextIncidentProps): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance } = useFormatters();
  // Car mode opens no screen that is made for reading.
  const isCarMode = use(LargeTargetsContext);
  return (
    <Card floating testID="next-incident" className="max-w-full">
      <Pressable
        role={isCarMode ? undefined : 'button'}
        disabled={isCarMode}
        className="flex-row items-center gap-2.5 p-2 pr-3.5 active:opacity-60"
        onPress={() => openTraffic({ incidentId: incident.id })}
      >
        <IconTile {...incidentStyles[incident.kind]} />
        <View className="shrink">
          <Text variant="headline" numberOfLines={1}>
            {incident.title}
          </Text>
          <Text variant="footnote" weight="medium" color="secondary" tabular>
            {t('ahead', { distance: formatDistance(distanceM) })}
          </Text>
        </View>
        <DelayText delayS={incident.delayS} />
      </Pressable>
    </Card>
  );
}

/** A better route while one is on offer, otherwise the next incident ahead. */
export function GuidanceTrafficNotice({ guidance }: { guidance: GuidanceState }): ReactNode {
  const offer = useRouteOfferStore((state) => state.offer);
  if (offer) return <RouteOfferCard offer={offer} />;
  const incident = findNextIncident(guidance.traffic, guidance.progressM);
  if (!incident || guidance.status !== 'ACTIVE') return null;
  const distanceM = incident.distanceAlongM - guidance.progressM;
  if (distanceM > MAX_SHOWN_DISTANCE_M) return null;
  return <NextIncident incident={incident} distanceM={distanceM} />;
}
