import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FuelStation, FuelStationDetail } from '@/api/fuel';
import { ValueVerdict } from '@/components/bestValue/ValueVerdict';
import { DataCredits } from '@/components/places/DataCredits';
import { OpeningHours } from '@/components/places/OpeningHours';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { PriceHistorySection } from '@/components/priceHistory/PriceHistorySection';

import { BenefitBadge } from './BenefitBadge';
import { PriceGrid } from './PriceGrid';

export function FuelPreview({
  item: station,
}: {
  item: FuelStation | FuelStationDetail;
}): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <OpenStatusText status={station.openStatus} />
        {station.benefitProgramme && <BenefitBadge />}
      </View>
      <PriceGrid prices={station.prices} />
    </View>
  );
}

export function FuelDetails({ detail: station }: { detail: FuelStationDetail }): ReactNode {
  const updateTimes = station.prices.map(({ updatedAt }) => updatedAt).sort();
  return (
    <>
      <FuelPreview item={station} />
      <ValueVerdict stationId={station.id} />
      <PriceHistorySection station={station} />
      <OpeningHours days={station.weeklyHours} />
      <DataCredits updatedAt={updateTimes.at(-1)} attributions={station.attributions} />
    </>
  );
}
