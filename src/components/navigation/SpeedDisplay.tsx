import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { getSpeedLimit, hasLostSignal } from '@/guidance/progress';
import type { SpeedLimit } from '@/guidance/route';
import type { GuidanceState } from '@/guidance/state';
import { useFormatters } from '@/hooks/useFormatters';
import { floatingShadow, palettes } from '@/theme';

const SIGN_SIZE = 56;
const SPEEDING_TOLERANCE_KMH = 5;

/** The road sign, which keeps its colours in the dark scheme. */
function SpeedLimitSign({ limit }: { limit: SpeedLimit }): ReactNode {
  const { t } = useTranslation('navigation');
  const { formatSpeed, getSpeedQuantity } = useFormatters();
  const { card, text, priceHigh } = palettes.light;
  const isUnlimited = limit === 'UNLIMITED';
  return (
    <View
      accessible
      role="img"
      aria-label={
        isUnlimited ? t('speed.noLimit') : t('speed.limit', { speed: formatSpeed(limit) })
      }
      className="items-center justify-center"
    >
      <Svg width={SIGN_SIZE} height={SIGN_SIZE} viewBox="0 0 56 56">
        {isUnlimited ? (
          <>
            <Circle cx={28} cy={28} r={26} fill={card} stroke={text} strokeWidth={1.5} />
            <Path
              d="M42.5 6.5l-36 36M44.9 8.3 8.3 44.9M47.7 11.1 11.1 47.7M49.5 13.5l-36 36"
              stroke={text}
              strokeWidth={1.6}
            />
          </>
        ) : (
          <Circle cx={28} cy={28} r={24.5} fill={card} stroke={priceHigh} strokeWidth={6} />
        )}
      </Svg>
      {!isUnlimited && (
        <Text
          variant="title3"
          weight="bold"
          allowFontScaling={false}
          className="absolute"
          style={{ color: text, letterSpacing: -0.8 }}
        >
          {getSpeedQuantity(limit).value}
        </Text>
      )}
    </View>
  );
}

/** The current speed beside the limit. Above the limit, the speed is shown inverted in red. */
export function SpeedDisplay({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation('navigation');
  const { formatSpeed, getSpeedQuantity } = useFormatters();
  const limit = getSpeedLimit(guidance);
  const isKnown = !guidance.isEstimated && !hasLostSignal(guidance);
  const speedKmh = (guidance.motion?.speedMps ?? 0) * 3.6;
  const isSpeeding =
    isKnown && typeof limit === 'number' && speedKmh > limit + SPEEDING_TOLERANCE_KMH;
  const { value, unit } = getSpeedQuantity(speedKmh);
  const label = t(isSpeeding ? 'speed.tooFast' : 'speed.current', { speed: formatSpeed(speedKmh) });

  return (
    <View
      className="items-center gap-1 rounded-full border border-separator bg-card p-1"
      style={floatingShadow}
    >
      {limit !== null && <SpeedLimitSign limit={limit} />}
      <View
        accessible
        role="img"
        aria-label={isKnown ? label : t('speed.unknown')}
        className={`h-14 w-14 items-center justify-center rounded-full ${isSpeeding ? 'bg-error' : 'bg-card'}`}
      >
        <Text
          variant="title2"
          tabular
          allowFontScaling={false}
          color={isSpeeding ? 'onTint' : 'text'}
          style={{ lineHeight: 24 }}
        >
          {isKnown ? value : '–'}
        </Text>
        <Text
          variant="caption"
          allowFontScaling={false}
          color={isSpeeding ? 'onTint' : 'secondary'}
          style={{ lineHeight: 14 }}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}
