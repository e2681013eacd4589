import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RouteNotices } from '@/components/routing/options/RouteNotices';
import { GuidanceTrafficNotice } from '@/components/traffic/GuidanceTrafficNotice';
import { Icon, IconButton, LargeTargetsContext, Text } from '@/components/ui';
import { hasLostSignal } from '@/guidance/progress';
import type { Stop } from '@/guidance/route';
import type { GuidanceState } from '@/guidance/state';
import { getStopName } from '@/navigation/stopName';
import { dismissRouteNotices, useNavigationStore } from '@/store/navigationStore';
import { useRouteOfferStore } from '@/store/trafficStore';
import { floatingShadow, type ColorName } from '@/theme';

const STOP_NOTICE_DURATION_MS = 8000;

interface FloatingNoticeProps {
  icon: LucideIcon;
  color?: ColorName;
  message: string;
}

function FloatingNotice({ icon, color = 'secondary', message }: FloatingNoticeProps): ReactNode {
  return (
    <View
      role="alert"
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-card border border-separator bg-card py-2 pl-3 pr-3.5"
      style={floatingShadow}
    >
      <Icon icon={icon} color={color} size={20} />
      <Text variant="footnote" weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** `completedStop` for a few seconds after it has changed. */
function useRecentStop(completedStop: Stop | null): Stop | null {
  const [expiredStop, setExpiredStop] = useState(completedStop);
  useEffect(() => {
    const timeout = setTimeout(() => setExpiredStop(completedStop), STOP_NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [completedStop]);
  return completedStop === expiredStop ? null : completedStop;
}

/** What the driver should know about the signal, the connection and the route. */
export function GuidanceNotices({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const recentStop = useRecentStop(guidance.completedStop);
  const routeNotices = useNavigationStore((state) => state.notices);
  // An offer and the route's notices together would cover the vehicle and the map's buttons.
  const hasOffer = useRouteOfferStore(({ offer }) => offer !== null);
  const { failure } = guidance.reroute;
  const { width, height } = useWindowDimensions();
  // In landscape, the map's buttons take most of the height, so the notices stay beside them.
  const landscapeMargin = use(LargeTargetsContext) ? 'mr-[82px]' : 'mr-[62px]';

  return (
    <View
      className={`items-center gap-2 ${width > height ? landscapeMargin : ''}`}
      pointerEvents="box-none"
    >
      <GuidanceTrafficNotice guidance={guidance} />
      {recentStop && (
        <FloatingNotice
          icon={CircleCheck}
          color="priceLow"
          message={t('notices.stopReached', { name: getStopName(recentStop) })}
        />
      )}
      {failure && (
        <FloatingNotice
          icon={failure === 'offline' ? CloudOff : TriangleAlert}
          color="priceMid"
          message={t(`notices.${failure}`)}
        />
      )}
      {guidance.isRouteStale && !failure && (
        <FloatingNotice icon={RefreshCw} message={t('notices.updating')} />
      )}
      {(guidance.isEstimated || hasLostSignal(guidance)) && (
        <FloatingNotice
          icon={SatelliteDish}
          message={t(guidance.isEstimated ? 'notices.estimated' : 'notices.noSignal')}
        />
      )}
      {routeNotices.length > 0 && !hasOffer && (
        <View
          className="flex-row items-center self-stretch rounded-card border border-separator bg-card py-1 pl-1"
          style={floatingShadow}
        >
          <View role="alert" className="flex-1 gap-1">
            <RouteNotices notices={routeNotices} stops={[...guidance.route.stops]} />
          </View>
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            color="secondary"
            onPress={dismissRouteNotices}
          />
        </View>
      )}
    </View>
  );
}
