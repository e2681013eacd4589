import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlanStop } from '@/api/plans';
import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { openPlace } from '@/store/placeStore';
import { useTheme, type ColorName } from '@/theme';

import { describeDetour, formatPercent, getStationName } from './planText';

function LevelBar({ stop, color }: { stop: PlanStop; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const { arrivalPercent, departurePercent } = stop;
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-secondary/20">
        <View style={{ width: `${arrivalPercent}%`, backgroundColor: colors.secondary }} />
        <View
          style={{ width: `${departurePercent - arrivalPercent}%`, backgroundColor: colors[color] }}
        />
      </View>
      <Text variant="caption" weight="medium" tabular>
        {formatPercent(arrivalPercent)} → {formatPercent(departurePercent)}
      </Text>
    </View>
  );
}

interface PlanStopRowProps {
  stop: PlanStop;
  /** The stop's cost or charging time. */
  figure: string;
  /** What is bought, and at which price or power. */
  purchase: string;
}

/** One stop of a plan. A press opens the station. */
export function PlanStopRow({ stop, figure, purchase }: PlanStopRowProps): ReactNode {
  const { t } = useTranslation('routing');
  const formatters = useFormatters();
  const { id, lat, lng } = stop;
  const label = getStationName(stop);
  const isFuel = 'price' in stop;
  const notes = [
    t('options.after', { distance: formatters.formatDistance(stop.distanceAlongM) }),
    formatters.formatTime(stop.arrivesAt),
    !stop.isRouteStop && describeDetour(stop.detourS, formatters),
  ];
  return (
    <Pressable
      role="button"
      testID="plan-stop"
      className="gap-0.5 active:opacity-60"
      onPress={() =>
        openPlace({ targetType: isFuel ? 'FUEL' : 'CHARGER', targetId: id, label, lat, lng })
      }
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="footnote" weight="semibold" className="flex-1">
          {label}
        </Text>
        <Text variant="footnote" weight="semibold" tabular>
          {figure}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="secondary">
        {purchase}
      </Text>
      <LevelBar stop={stop} color={isFuel ? 'tint' : 'charger'} />
    </Pressable>
  );
}
