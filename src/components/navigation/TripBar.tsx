import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { getRemaining } from '@/guidance/progress';
import type { GuidanceState } from '@/guidance/state';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { floatingShadow } from '@/theme';

export function PanelFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      testID="trip-bar"
      className="rounded-sheet border border-separator bg-card"
      style={floatingShadow}
    >
      {children}
    </View>
  );
}

function NextStopRow({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation('navigation');
  const { formatDuration } = useFormatters();
  const controller = useNavigationController();
  const stop = guidance.remainingStops[0]!;
  const name = getStopName(stop);
  const leg = guidance.route.legs.find((candidate) => candidate.stop === stop);
  return (
    <View className="flex-row items-center gap-2 border-b border-separator/70 pl-4 pr-2">
      <Icon icon={MapPin} color="tint" size={18} />
      <Text variant="footnote" weight="semibold" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Text
        variant="footnote"
        color="secondary"
        tabular
        numberOfLines={1}
        className="shrink-0 grow"
      >
        {leg && formatDuration(getRemaining(guidance, leg.endM).durationS)}
      </Text>
      <Button
        label={t('trip.skip')}
        aria-label={t('trip.skipStop', { name })}
        variant="plain"
        size="small"
        onPress={() => controller.skipStop()}
      />
    </View>
  );
}

/** Arrival time, remaining time and distance, the next stop, and the button that ends the trip. */
export function TripBar({
  guidance,
  showsNextStop = true,
  onEnd,
}: {
  guidance: GuidanceState;
  showsNextStop?: boolean;
  onEnd: () => void;
}): ReactNode {
  const { t } = useTranslation('navigation');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const { distanceM, durationS } = getRemaining(guidance);
  const arrivalTime = formatTime(useNow() + durationS * 1000);
  const duration = formatDuration(durationS);
  const distance = formatDistance(distanceM);

  return (
    <PanelFrame>
      {showsNextStop && guidance.remainingStops.length > 1 && <NextStopRow guidance={guidance} />}
      <View className="flex-row items-center gap-3 py-3 pl-5 pr-3">
        <View
          accessible
          role="group"
          aria-label={t('trip.summary', { arrivalTime, duration, distance })}
          className="flex-1"
        >
          <Text variant="title1" tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {arrivalTime}
            <Text variant="footnote" color="secondary">{`  ${t('trip.arrival')}`}</Text>
          </Text>
          <Text
            color="secondary"
            weight="medium"
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            <Text color="tint" weight="semibold" maxFontSizeMultiplier={1.3}>
              {duration}
            </Text>
            {` · ${distance}`}
          </Text>
        </View>
        <Button label={t('trip.end')} variant="destructive" className="min-w-20" onPress={onEnd} />
      </View>
    </PanelFrame>
  );
}
