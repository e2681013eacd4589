import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

const DAY_MS = 24 * 3_600_000;

/** "Open until 22:00" or "Closed · opens 06:00", in the place's local time. */
export function OpenStatusText({ status }: { status: Schemas['OpenStatus'] }): ReactNode {
  const { t } = useTranslation('map');
  const { formatClockTime } = useFormatters();
  const now = useNow();
  const { state, nextChangeAt } = status;
  const remainingMs = nextChangeAt ? Date.parse(nextChangeAt) - now : Infinity;

  // A cached status says nothing about the time after its next change.
  if (state === 'UNKNOWN' || remainingMs < 0) {
    return (
      <Text variant="footnote" color="secondary">
        {t('hours.unknown')}
      </Text>
    );
  }
  // The timestamp carries the place's UTC offset, so its HH:MM part is the local time.
  const time = nextChangeAt && remainingMs < DAY_MS && formatClockTime(nextChangeAt.slice(11, 16));
  const isOpen = state === 'OPEN';
  return (
    <Text variant="footnote" weight="medium" color={isOpen ? 'priceLow' : 'error'}>
      {time
        ? t(isOpen ? 'hours.openUntil' : 'hours.closedUntil', { time })
        : t(isOpen ? 'hours.open' : 'hours.closed')}
    </Text>
  );
}
