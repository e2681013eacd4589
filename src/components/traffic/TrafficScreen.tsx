import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHomeCenter } from '@/components/places/useHomeCenter';
import { Button, EmptyState, Screen, SkeletonList } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import { useNavigationStore } from '@/store/navigationStore';
import { usePlannedRouteStore } from '@/store/trafficStore';
import { isMotorised } from '@/store/vehiclesStore';

import { NearbyTraffic } from './NearbyTraffic';
import type { TrafficParameters } from './openTraffic';
import { RouteTrafficView } from './RouteTrafficView';

/** The list follows the vehicle in steps of this length. */
const PROGRESS_STEP_M = 100;

function TrafficAroundHome(): ReactNode {
  const { t } = useTranslation(['traffic', 'map']);
  const requestLocation = useRequestLocation();
  const { center, source } = useHomeCenter();
  if (center) return <NearbyTraffic center={center} />;
  if (source === 'pending') {
    return (
      <View className="px-4">
        <SkeletonList />
      </View>
    );
  }
  return (
    <EmptyState
      icon={LocateOff}
      title={t('noPosition')}
      action={{ label: t('map:location.allow'), onPress: () => void requestLocation() }}
    />
  );
}

export function TrafficScreen({ incidentId, view }: TrafficParameters): ReactNode {
  const { t } = useTranslation('traffic');
  const [showsNearby, setShowsNearby] = useState(view === 'nearby');
  const plannedRoute = usePlannedRouteStore((state) => state.route);
  const drivenRoute = useNavigationStore(({ guidance, preferences }) =>
    view !== 'planned' && preferences && isMotorised(preferences.profile.type)
      ? guidance?.route
      : undefined,
  );
  const progressM = useNavigationStore(({ guidance }) =>
    drivenRoute && guidance
      ? Math.floor(guidance.progressM / PROGRESS_STEP_M) * PROGRESS_STEP_M
      : 0,
  );
  const route = drivenRoute ?? plannedRoute;

  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerRight={
        route && (
          <Button
            icon={showsNearby ? Route : LocateFixed}
            label={t(showsNearby ? 'showRoute' : 'showNearby')}
            variant="plain"
            size="small"
            onPress={() => setShowsNearby(!showsNearby)}
          />
        )
      }
    >
      {route && !showsNearby ? (
        <RouteTrafficView
          option={route.option}
          stops={route.stops}
          progressM={progressM}
          initialIncidentId={incidentId}
        />
      ) : (
        <TrafficAroundHome />
      )}
    </Screen>
  );
}
