import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteNotices } from '@/components/routing/options/RouteNotices';
import { GuidanceTrafficNotice } from '@/components/traffic/GuidanceTrafficNotice';
import { Icon, IconButton, Text } from '@/components/ui';
import { hasLostSignal } from '@/guidance/progress';
import type { Stop } from '@/guidance/route';
import type { GuidanceState } from '@/guidance/state';
import { getStopName } from '@/navigation/stopName';
import { dismissRouteNotices, useNavigationStore } from '@/store/navigationStore';
import { floatingShadow, type ColorName } from '@/theme';

const STOP_NOTICE_DURATION_MS = 8000;

interface FloatingNoticeProps {
  icon: LucideIcon;
  color?: ColorName;
  message: string;
}

export function FloatingNotice({
  icon,
  color = 'secondary',
  message,
}: FloatingNoticeProps): ReactNode {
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
  const { failure } = guidance.reroute;

  return (
    <View className="items-center gap-2" pointerEvents="box-none">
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
      {routeNotices.length > 0 && (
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
