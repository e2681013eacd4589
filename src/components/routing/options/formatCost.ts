import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';

/** "€12.40", or "from €12.40" if a part of the cost is unknown. */
export function formatCost(amountEur: number, isLowerBound: boolean): string {
  const price = getFormatters().formatMoney(amountEur);
  return isLowerBound ? i18n.t('routing:cost.from', { price }) : price;
}
