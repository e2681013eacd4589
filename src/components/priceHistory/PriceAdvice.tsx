import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceHistory } from '@/api/priceHistory';
import { Insight, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

/** When the station is usually cheapest, or why that cannot be said. */
export function PriceAdvice({ advice }: { advice: PriceHistory['advice'] }): ReactNode {
  const { t } = useTranslation('prices');
  const { formatClockTime, formatDate, formatNumber } = useFormatters();
  const { status, hours, weekday } = advice;
  if (status !== 'PATTERN') {
    return (
      <Text variant="footnote" color="secondary" className="px-4 py-3">
        {t(`advice.${status}`)}
      </Text>
    );
  }

  const formatHour = (hour: number) => formatClockTime(`${String(hour).padStart(2, '0')}:00`);
  const formatCents = (amountEur: number) => formatNumber(amountEur * 100);
  // 1 January 2024 was a Monday.
  const formatWeekday = (index: number) => formatDate(`2024-01-0${index + 1}`, { weekday: 'long' });

  return (
    <>
      {hours && (
        <Insight
          icon={Clock}
          color="priceLow"
          message={t('advice.hours', {
            start: formatHour(hours.startHour),
            end: formatHour(hours.endHour),
            cents: formatCents(hours.savingPerUnit),
          })}
        >
          <Text variant="footnote" color="secondary">
            {t('advice.hoursBasis', { days: hours.dayCount })}
          </Text>
        </Insight>
      )}
      {weekday && (
        <Insight
          icon={CalendarDays}
          color="priceLow"
          message={t('advice.weekday', {
            weekday: formatWeekday(weekday.weekday),
            cents: formatCents(weekday.savingPerUnit),
          })}
        >
          <Text variant="footnote" color="secondary">
            {t('advice.weekdayBasis', { weeks: weekday.weekCount })}
          </Text>
        </Insight>
      )}
    </>
  );
}
