import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TrafficIncident } from '@/api/traffic';
import { Badge, Card, IconTile, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { DelayText } from './DelayText';
import { incidentStyles } from './incidentStyle';

const MAX_TIME_OF_DAY_AGE_MS = 12 * 3_600_000;
const MAX_YEARLESS_AGE_MS = 180 * 86_400_000;
const DAY_AND_TIME = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

function IncidentPeriod({ startsAt, endsAt }: TrafficIncident): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();

  function formatMoment(time: string): string {
    const differenceMs = Math.abs(Date.parse(time) - now);
    if (differenceMs < MAX_TIME_OF_DAY_AGE_MS) return formatTime(time);
    return formatDate(time, differenceMs < MAX_YEARLESS_AGE_MS ? DAY_AND_TIME : undefined);
  }

  if (startsAt && Date.parse(startsAt) > now) {
    const label = t('period.from', { time: formatMoment(startsAt) });
    return <Badge icon={CalendarClock} color="tint" label={label} />;
  }
  const time = endsAt ?? startsAt;
  return time ? (
    <Text variant="footnote" color="secondary">
      {t(endsAt ? 'period.until' : 'period.since', { time: formatMoment(time) })}
    </Text>
  ) : null;
}

interface IncidentRowProps {
  incident: TrafficIncident;
  /** Such as "after 12 km". */
  distanceText?: string;
  /** A selected row shows its whole description. */
  isSelected?: boolean;
  floating?: boolean;
  onPress: () => void;
}

export function IncidentRow({
  incident,
  distanceText,
  isSelected = false,
  floating,
  onPress,
}: IncidentRowProps): ReactNode {
  const { kind, title, road, description, isDescriptionGenerated, delayS } = incident;
  const place = [road, distanceText].filter(Boolean).join(' · ');
  return (
    <Card testID="incident-row" floating={floating}>
      <Pressable
        role="button"
        aria-expanded={isSelected}
        className={`flex-row gap-3 rounded-card border-2 p-2.5 active:opacity-60 ${isSelected ? 'border-tint' : 'border-transparent'}`}
        onPress={onPress}
      >
        <IconTile {...incidentStyles[kind]} />
        <View className="flex-1 gap-1">
          <View>
            <View className="flex-row justify-between gap-2">
              <Text variant="headline" className="shrink">
                {title}
              </Text>
              <DelayText delayS={delayS} />
            </View>
            {place ? (
              <Text variant="footnote" weight="medium" color="secondary" tabular>
                {place}
              </Text>
            ) : null}
          </View>
          {!isDescriptionGenerated && (
            <Text variant="footnote" numberOfLines={isSelected ? undefined : floating ? 4 : 2}>
              {description}
            </Text>
          )}
          <IncidentPeriod {...incident} />
        </View>
      </Pressable>
    </Card>
  );
}
