import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FuelStationDetail } from '@/api/fuel';
import { usePriceHistory, type PriceHistory } from '@/api/priceHistory';
import { Notice, Section, SegmentedControl, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useSettingsStore } from '@/store/settingsStore';

import { PriceAdvice } from './PriceAdvice';
import { PriceChart } from './PriceChart';

const PERIODS_DAYS = [1, 7, 30, 90] as const;
const STATISTIC_NAMES = ['minimum', 'mean', 'maximum'] as const;

function HistoryContent({ history }: { history: PriceHistory }): ReactNode {
  const { t } = useTranslation('prices');
  const { formatPumpPrice } = useFormatters();
  const { statistics } = history;
  if (!statistics) return <Notice color="secondary" message={t('history.empty')} />;
  return (
    <>
      <PriceChart history={history} statistics={statistics} />
      <View className="flex-row">
        {STATISTIC_NAMES.map((name) => (
          <View key={name} accessible className="flex-1 items-center">
            <Text variant="caption" color="secondary">
              {t(`history.${name}`)}
            </Text>
            <Text variant="headline" tabular>
              {formatPumpPrice(statistics[name])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function FuelHistory({
  stationId,
  fuelType,
}: {
  stationId: string;
  fuelType: FuelStationDetail['prices'][number]['fuelType'];
}): ReactNode {
  const { t } = useTranslation(['prices', 'fuel', 'common']);
  const [periodDays, setPeriodDays] = useState<(typeof PERIODS_DAYS)[number]>(7);
  const { data: history, error, refetch } = usePriceHistory(stationId, fuelType, periodDays);

  return (
    <Section title={t('history.title', { fuel: t(`fuel:types.${fuelType}`) })}>
      <View className="gap-3 p-3">
        <SegmentedControl
          label={t('history.period')}
          options={PERIODS_DAYS.map((value) => ({ value, label: t(`history.periods.${value}`) }))}
          value={periodDays}
          onChange={setPeriodDays}
        />
        {history && <HistoryContent history={history} />}
        {!history && error && (
          <Notice
            color="secondary"
            message={getErrorMessage(error)}
            action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
          />
        )}
        {!history && !error && (
          <SkeletonGroup>
            <Skeleton className="h-56" />
          </SkeletonGroup>
        )}
      </View>
      {history?.statistics && <PriceAdvice advice={history.advice} />}
    </Section>
  );
}

/** The history of the user's fuel, or of the station's first fuel if it does not sell that. */
export function PriceHistorySection({ station }: { station: FuelStationDetail }): ReactNode {
  const ownFuelType = useSettingsStore((settings) => settings.fuelType);
  const price =
    station.prices.find(({ fuelType }) => fuelType === ownFuelType) ?? station.prices[0];
  if (!price) return null;
  return <FuelHistory key={station.id} stationId={station.id} fuelType={price.fuelType} />;
}
