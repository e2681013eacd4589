import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FillUp, FillUpCost, ValueComparison } from '@/api/bestValue';
import { formatFuelAmount } from '@/components/plans/planText';
import { Text } from '@/components/ui';
import { formatMeasure, getConsumptionUnit } from '@/components/vehicles/vehicleUnits';
import { useFormatters } from '@/hooks/useFormatters';

interface CostLineProps {
  label: string;
  amountEur: number;
  isTotal?: boolean;
}

function CostLine({ label, amountEur, isTotal }: CostLineProps): ReactNode {
  const { formatMoney } = useFormatters();
  const style = isTotal ? ({ weight: 'semibold' } as const) : ({ color: 'secondary' } as const);
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant="footnote" className="shrink" {...style}>
        {label}
      </Text>
      <Text variant="footnote" tabular {...style}>
        {formatMoney(amountEur)}
      </Text>
    </View>
  );
}

interface CostComparisonProps {
  comparison: ValueComparison;
  fillUp: FillUp;
}

/** The calculation behind a verdict. */
export function CostComparison({ comparison, fillUp }: CostComparisonProps): ReactNode {
  const { t } = useTranslation('prices');
  const formatters = useFormatters();
  const { formatDistance, formatMoney, units } = formatters;
  const consumptionUnit = getConsumptionUnit(fillUp.fuelType, units);
  const amount = formatFuelAmount(fillUp.fillAmount, fillUp.fuelType, formatters);

  const renderCost = (title: string, cost: FillUpCost) => (
    <View className="gap-1">
      <CostLine label={title} amountEur={cost.totalCost} isTotal />
      <CostLine
        label={`${amount} × ${formatMoney(cost.pricePerUnit, 3)}`}
        amountEur={cost.fuelCost}
      />
      <CostLine
        label={t('value.drive', { distance: formatDistance(cost.detourM) })}
        amountEur={cost.detourCost}
      />
    </View>
  );

  return (
    <>
      {renderCost(t('value.thisStation'), comparison.cost)}
      {comparison.verdict !== 'IS_NEAREST' &&
        renderCost(
          t('value.nearestStation', { name: comparison.nearestName ?? t('value.unnamed') }),
          comparison.nearestCost,
        )}
      <Text variant="caption" color="secondary">
        {t('value.basis', {
          consumption: formatMeasure(fillUp.consumptionPer100, consumptionUnit, formatters),
        })}
      </Text>
    </>
  );
}
