import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChargingPlan, type ChargingPlan, type PlannedRoute } from '@/api/plans';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlanSettingsStore } from '@/store/planSettingsStore';

import { PlanPanel } from './PlanPanel';
import { PlanStopRow } from './PlanStopRow';
import { formatPercent, getStationName } from './planText';
import { PlanTotals } from './PlanTotals';

export function ChargingPlanPanel(route: PlannedRoute): ReactNode {
  const { t } = useTranslation(['plans', 'chargers']);
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const levels = usePlanSettingsStore((settings) => settings.charging);
  const query = useChargingPlan(route, levels);

  function summarizePlan({ stops, chargingS }: ChargingPlan): string {
    const stop = stops[0]!;
    return t('charging.summary', {
      count: stops.length,
      name: getStationName(stop),
      distance: formatDistance(stop.distanceAlongM),
      duration: formatDuration(chargingS),
    });
  }

  function renderWorking({ stops, addedS, arrivalPercent }: ChargingPlan): ReactNode {
    return (
      <>
        {stops.map((stop) => (
          <PlanStopRow
            key={stop.id}
            stop={stop}
            figure={formatDuration(stop.chargingS)}
            purchase={t('charging.purchase', {
              energy: formatNumber(stop.energyKwh),
              power: formatNumber(stop.powerKw, 0),
              plug: t(`chargers:plugs.${stop.plugType}`),
            })}
          />
        ))}
        <PlanTotals
          rows={[
            { label: t('charging.added'), value: formatDuration(addedS) },
            { label: t('charging.total'), value: formatDuration(route.option.durationS + addedS) },
            { label: t('arrivalLevel'), value: formatPercent(arrivalPercent!) },
          ]}
          note={t('charging.note', { reserve: formatPercent(levels.reservePercent) })}
        />
      </>
    );
  }

  return (
    <PlanPanel
      kind="charging"
      query={query}
      summarize={summarizePlan}
      renderWorking={renderWorking}
    />
  );
}
