import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

/** What a fill-up saves or costs extra against the nearest station, the drive included. */
export function SavingBadge({ station }: { station: Schemas['BestValueStation'] }): ReactNode {
  const { t } = useTranslation('prices');
  const { formatMoney } = useFormatters();
  const { isNearest, saving } = station;
  if (isNearest) return <Badge label={t('value.nearestBadge')} color="tint" />;
  if (!saving) return null;
  const amount = formatMoney(Math.abs(saving));
  return saving > 0 ? (
    <Badge label={t('value.savesBadge', { amount })} color="priceLow" solid />
  ) : (
    <Badge label={t('value.extraBadge', { amount })} color="secondary" />
  );
}
