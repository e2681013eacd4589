import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { getFollowingStep, getNextStep, getRemaining } from '@/guidance/progress';
import type { GuidanceState } from '@/guidance/state';
import { useFormatters } from '@/hooks/useFormatters';

import { BannerFrame, MessageBanner } from './BannerFrame';
import { LaneStrip } from './LaneStrip';
import { ManeuverArrow } from './ManeuverArrow';
import { getManeuverText } from './maneuverText';
import { useLingeringValue } from './useLingeringValue';

/** A reroute can take 50 ms; the driver must still see why the instruction changed. */
const REROUTING_LINGER_MS = 1200;
const LANE_LEAD_TIME_S = 60;
const LANE_MIN_DISTANCE_M = 500;
/** Large text beyond this scale would cover the road ahead. */
const MAX_BANNER_FONT_SCALE = 1.3;

function ManeuverBanner({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation('navigation');
  const { formatDistance, getDistanceQuantity } = useFormatters();
  const step = getNextStep(guidance);
  const followingStep = getFollowingStep(guidance);
  const { distanceM, durationS } = getRemaining(guidance, step.distanceM);
  const { lanes, signpost, roundabout, instruction } = step.maneuver;
  const { title, detail } = getManeuverText(guidance, step);
  const { value, unit } = getDistanceQuantity(distanceM);
  const exitNumber = roundabout?.exitNumber ?? signpost?.exitNumber;
  const showsLanes =
    lanes.length > 0 && (distanceM <= LANE_MIN_DISTANCE_M || durationS <= LANE_LEAD_TIME_S);
  const scale = { maxFontSizeMultiplier: MAX_BANNER_FONT_SCALE };

  return (
    <BannerFrame>
      <View
        accessible
        role="group"
        testID="next-maneuver"
        aria-label={`${formatDistance(distanceM)}. ${instruction}`}
        className="min-h-[100px] flex-row items-center gap-3 px-3.5 py-3"
      >
        <ManeuverArrow maneuver={step.maneuver} size={roundabout ? 76 : 66} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="largeTitle" tabular {...scale}>
              {value}
              <Text variant="title3" {...scale}>{` ${unit}`}</Text>
            </Text>
            {exitNumber ? (
              <View className="rounded-badge bg-text px-2 py-0.5">
                <Text variant="footnote" weight="bold" color="onTint" {...scale}>
                  {t('exit', { number: exitNumber })}
                </Text>
              </View>
            ) : null}
          </View>
          <Text variant="title3" numberOfLines={detail ? 1 : 2} {...scale}>
            {title}
          </Text>
          {detail ? (
            <Text numberOfLines={1} {...scale}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {showsLanes && <LaneStrip lanes={lanes} />}
      {followingStep && (
        <View
          accessible
          role="group"
          aria-label={`${t('then')}: ${followingStep.maneuver.instruction}`}
          className="flex-row items-center gap-2 bg-background/50 px-5 py-2"
        >
          <Text weight="semibold" {...scale}>
            {t('then')}
          </Text>
          <ManeuverArrow maneuver={followingStep.maneuver} size={26} />
          <Text numberOfLines={1} className="flex-1" {...scale}>
            {getManeuverText(guidance, followingStep).title}
          </Text>
        </View>
      )}
    </BannerFrame>
  );
}

/** The next maneuver, or the state of the reroute while the vehicle is off route. */
export function GuidanceBanner({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation('navigation');
  const isOffRoute = guidance.status === 'REROUTING';
  const hasFailed = isOffRoute && guidance.reroute.failure !== null;
  const isRerouting = useLingeringValue(isOffRoute && !hasFailed, REROUTING_LINGER_MS);

  if (hasFailed) {
    return (
      <MessageBanner icon={RouteOff} title={t('offRoute.title')} message={t('offRoute.message')} />
    );
  }
  return isRerouting ? (
    <MessageBanner title={t('rerouting')} />
  ) : (
    <ManeuverBanner guidance={guidance} />
  );
}
