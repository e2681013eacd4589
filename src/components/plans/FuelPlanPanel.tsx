import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFuelPlan, type FuelPlan, type PlannedRoute } from '@/api/plans';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlanSettingsStore } from '@/store/planSettingsStore';

import { PlanPanel } from './PlanPanel';
import { PlanStopRow } from './PlanStopRow';
import { canClaimSaving, formatFuelAmount, formatPercent, getStationName } from './planText';
import { PlanTotals } from './PlanTotals';

export function FuelPlanPanel(route: PlannedRoute): ReactNode {
  const { t } = useTranslation('plans');
  const formatters = useFormatters();
  const { formatMoney, formatDistance, formatAge } = formatters;
  const { fuel: levels, stopCost } = usePlanSettingsStore();
  const query = useFuelPlan(route, { ...levels, stopCost });
  const formatAmount = (amount: number) =>
    formatFuelAmount(amount, route.request.profile.fuelType, formatters);

  function summarizePlan({ stops, cost, saving }: FuelPlan): string {
    const stop = stops[0]!;
    const isSaving = saving !== null && canClaimSaving(saving, stops);
    return t(isSaving ? 'fuel.saves' : 'fuel.costs', {
      count: stops.length,
      amount: formatAmount(stop.amount),
      name: getStationName(stop),
      distance: formatDistance(stop.distanceAlongM),
      money: formatMoney(isSaving ? saving : cost),
    });
  }

  function renderWorking(plan: FuelPlan): ReactNode {
    const { stops, cost, baselineStops, baselineCost, arrivalPercent } = plan;
    const baselineNames = baselineStops.map(getStationName).join(', ');
    return (
      <>
        {stops.map((stop) => (
          <PlanStopRow
            key={stop.id}
            stop={stop}
            figure={formatMoney(stop.cost)}
            purchase={[
              `${formatAmount(stop.amount)} × ${formatMoney(stop.price, 3)}`,
              ...(stop.isPriceStale ? [formatAge(stop.priceUpdatedAt)] : []),
            ].join(' · ')}
          />
        ))}
        <PlanTotals
          rows={[
            { label: t('fuel.planCost'), value: formatMoney(cost) },
            ...(baselineCost === null || baselineCost === cost
              ? []
              : [
                  {
                    label: t('fuel.baselineCost', { names: baselineNames }),
                    value: formatMoney(baselineCost),
                  },
                ]),
            { label: t('arrivalLevel'), value: formatPercent(arrivalPercent!) },
          ]}
          note={t('fuel.note', { reserve: formatPercent(levels.reservePercent) })}
        />
      </>
    );
  }

  return (
    <PlanPanel kind="fuel" query={query} summarize={summarizePlan} renderWorking={renderWorking} />
  );
}
