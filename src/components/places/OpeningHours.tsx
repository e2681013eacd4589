import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { Section, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

type OpeningDay = Schemas['OpeningDay'];

function isOpenAllDay({ periods: [first] }: OpeningDay): boolean {
  return first?.opensAt === '00:00' && first.closesAt === '24:00';
}

/** Opening hours by weekday. `days` starts today and is null if the hours are unknown. */
export function OpeningHours({ days }: { days: OpeningDay[] | null }): ReactNode {
  const { t } = useTranslation('map');
  const { formatClockTime, formatDate } = useFormatters();

  function describeDay(day: OpeningDay): string {
    if (!day.isKnown) return t('hours.unknown');
    if (day.periods.length === 0) return t('hours.closed');
    if (isOpenAllDay(day)) return t('hours.allDay');
    return day.periods
      .map(({ opensAt, closesAt }) => `${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`)
      .join('\n');
  }

  return (
    <Section title={t('hours.title')}>
      <View className="gap-2.5 px-4 py-3">
        {!days || days.every(isOpenAllDay) ? (
          <Text variant="footnote">{t(days ? 'hours.always' : 'hours.notPublished')}</Text>
        ) : (
          days.map((day, index) => {
            const weight = index === 0 ? 'semibold' : 'regular';
            return (
              <View key={day.date} accessible className="flex-row justify-between gap-4">
                <Text variant="footnote" weight={weight}>
                  {formatDate(day.date, { weekday: 'long' })}
                </Text>
                <Text variant="footnote" weight={weight} tabular className="shrink text-right">
                  {describeDay(day)}
                </Text>
              </View>
            );
          })
        )}
      </View>
    </Section>
  );
}
