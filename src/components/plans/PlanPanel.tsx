import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChargingPlan, FuelPlan, PlanStop } from '@/api/plans';
import { Button, Insight, Notice, Slider, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { updateLevels, usePlanSettingsStore, type PlanKind } from '@/store/planSettingsStore';

import { addPlanStops } from './addPlanStops';
import { PlanLoading } from './PlanLoading';
import { PlanSettingsSheet } from './PlanSettingsSheet';
import { describeGap, formatPercent } from './planText';

const kindStyles = {
  fuel: { icon: Fuel, color: 'tint' },
  charging: { icon: Zap, color: 'charger' },
} as const;

interface PlanPanelProps<Plan> {
  kind: PlanKind;
  query: UseQueryResult<Plan>;
  /** The sentence and the working of a plan that has stops. */
  summarize: (plan: Plan) => string;
  renderWorking: (plan: Plan) => ReactNode;
}

/** The current level, the plan's answer, and the button that adds its stops. */
export function PlanPanel<Plan extends FuelPlan | ChargingPlan>({
  kind,
  query,
  summarize,
  renderWorking,
}: PlanPanelProps<Plan>): ReactNode {
  const { t } = useTranslation('plans');
  const formatters = useFormatters();
  const { levelPercent, reservePercent } = usePlanSettingsStore((settings) => settings[kind]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: plan, isPlaceholderData } = query;
  const stops: PlanStop[] = plan?.stops ?? [];
  const newStops = stops.filter(({ isRouteStop }) => !isRouteStop);

  function renderAnswer(shownPlan: Plan): ReactNode {
    if (shownPlan.status === 'NO_STOP_NEEDED') {
      const level = formatPercent(shownPlan.arrivalPercent!);
      return <Notice icon={CircleCheck} color="priceLow" message={t('noStop', { level })} />;
    }
    if (shownPlan.gap && levelPercent <= reservePercent) {
      const message = t(`${kind}.atReserve`, { reserve: formatPercent(reservePercent) });
      return <Notice icon={TriangleAlert} color="error" message={message} />;
    }
    return (
      <View className="rounded-button bg-background">
        {shownPlan.gap ? (
          <Insight
            icon={TriangleAlert}
            color="error"
            message={describeGap(shownPlan.gap, kind, formatters)}
          >
            <Text variant="footnote" color="secondary">
              {t(`${kind}.gapAdvice`, { reserve: formatPercent(reservePercent) })}
            </Text>
          </Insight>
        ) : (
          <Insight {...kindStyles[kind]} message={summarize(shownPlan)}>
            {renderWorking(shownPlan)}
          </Insight>
        )}
      </View>
    );
  }

  return (
    <>
      <Slider
        label={t(`${kind}.level`)}
        value={levelPercent}
        min={5}
        max={100}
        step={5}
        color={kindStyles[kind].color}
        formatValue={formatPercent}
        onChange={(value) => updateLevels(kind, { levelPercent: value })}
      />
      <View
        testID="plan-answer"
        aria-busy={isPlaceholderData}
        className={isPlaceholderData ? 'opacity-50' : 'opacity-100'}
      >
        {plan ? renderAnswer(plan) : <PlanLoading query={query} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          icon={SlidersHorizontal}
          label={t('adjust')}
          variant="neutral"
          size="small"
          className="grow"
          onPress={() => setIsSheetOpen(true)}
        />
        {newStops.length > 0 && (
          <Button
            icon={MapPinPlus}
            label={t('addStops', { count: newStops.length })}
            variant="secondary"
            size="small"
            className="grow"
            disabled={isPlaceholderData}
            onPress={() => addPlanStops(newStops)}
          />
        )}
        {stops.length > 0 && newStops.length === 0 && (
          <Text variant="footnote" weight="semibold" color="priceLow" className="grow text-center">
            {t('onRoute', { count: stops.length })}
          </Text>
        )}
      </View>
      <PlanSettingsSheet kind={kind} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
