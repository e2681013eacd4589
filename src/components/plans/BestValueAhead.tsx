import CirclePlus from 'lucide-react-native/icons/circle-plus';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FuelType } from '@/api/fuel';
import { useStationsAhead, type StationAhead } from '@/api/plans';
import { PriceAge, PriceText } from '@/components/fuel/PriceText';
import { Icon, Insight, Notice, Section, Text } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { useFormatters } from '@/hooks/useFormatters';
import type { RoutePreferences } from '@/store/navigationStore';
import { estimateFillUp } from '@/store/useFillUp';

import { PlanLoading } from './PlanLoading';
import { canClaimSaving, describeDetour, formatFuelAmount, getStationName } from './planText';
import { PlanTotals } from './PlanTotals';

interface StationAheadRowProps {
  station: StationAhead;
  aheadM: number;
  onPress: () => void;
}

function StationAheadRow({ station, aheadM, onPress }: StationAheadRowProps): ReactNode {
  const { t } = useTranslation(['plans', 'navigation']);
  const formatters = useFormatters();
  const { price, priceLevel, priceUpdatedAt: updatedAt, isPriceStale: isStale } = station;
  return (
    <Pressable
      role="button"
      testID="best-value-ahead"
      accessibilityHint={t('navigation:stations.hint')}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="headline" numberOfLines={1}>
          {getStationName(station)}
        </Text>
        <Text variant="footnote" color="secondary" tabular>
          {t('ahead.position', {
            distance: formatters.formatDistance(aheadM),
            detour: describeDetour(station.detourS, formatters),
          })}
        </Text>
      </View>
      <View className="items-end">
        <PriceText
          variant="title2"
          price={{ pricePerUnit: price, level: priceLevel, updatedAt, isStale }}
        />
        {isStale && <PriceAge updatedAt={updatedAt} />}
      </View>
      <Icon icon={CirclePlus} color="tint" size={26} />
    </Pressable>
  );
}

interface BestValueAheadProps {
  guidance: GuidanceState;
  preferences: RoutePreferences;
  fuelType: FuelType;
  onSelect: (station: StationAhead) => void;
}

/** Ranks from the progress at which it is mounted, so mount it anew for each route. */
export function BestValueAhead({
  guidance: { route, progressM },
  preferences,
  fuelType,
  onSelect,
}: BestValueAheadProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatters = useFormatters();
  const { formatMoney, formatDistance } = formatters;
  const [initialProgressM] = useState(progressM);
  const { fillAmount, consumptionPer100 } = estimateFillUp(preferences.profile, fuelType);
  const profile = { ...preferences.profile, consumptionPer100 };
  const request = { ...preferences, profile, stops: [...route.stops] };
  const query = useStationsAhead({ option: route.option, request }, initialProgressM, fillAmount);
  if (!query.data) return <PlanLoading query={query} />;

  const { items, nextStation, horizonM } = query.data;
  const stations = items.filter(({ distanceAlongM }) => distanceAlongM > progressM);
  const [best] = stations;
  if (!best || !nextStation) {
    return <Notice message={t('ahead.none', { distance: formatDistance(horizonM) })} />;
  }

  const compared = stations.some(({ id }) => id === nextStation.id)
    ? stations
    : [...stations, nextStation];
  const isSaving = canClaimSaving(best.saving, [best]);
  return (
    <Section title={t('ahead.title')}>
      <Insight
        icon={PiggyBank}
        color="priceLow"
        message={t(isSaving ? 'ahead.saves' : 'ahead.best', {
          name: getStationName(best),
          money: formatMoney(best.saving),
          distance: formatDistance(horizonM),
        })}
      >
        <PlanTotals
          rows={compared.map((station) => ({
            label: t(station.id === nextStation.id ? 'ahead.nextLabel' : 'ahead.label', {
              name: getStationName(station),
              distance: formatDistance(Math.max(0, station.distanceAlongM - progressM)),
            }),
            value: formatMoney(station.cost + station.detourCost),
          }))}
          note={t('ahead.note', { amount: formatFuelAmount(fillAmount, fuelType, formatters) })}
        />
      </Insight>
      {stations.map((station) => (
        <StationAheadRow
          key={station.id}
          station={station}
          aheadM={station.distanceAlongM - progressM}
          onPress={() => onSelect(station)}
        />
      ))}
    </Section>
  );
}
