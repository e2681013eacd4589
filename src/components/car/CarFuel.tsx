import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FuelStation, FuelType } from '@/api/fuel';
import { useAddsStop } from '@/car/useCarActions';
import { useCarFuelFilters } from '@/car/useNearbyStations';
import { fuelCategory } from '@/components/fuel/fuelCategory';
import { PriceAge, PriceText } from '@/components/fuel/PriceText';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { Button, IconButton } from '@/components/ui';
import { setCarFuelSort } from '@/store/carStore';

import { CarHeader, CarScreen } from './CarScreen';
import { CarText } from './CarText';
import { StationList } from './StationList';
import { useCarMetrics } from './useCarMetrics';

function FuelFigure({
  station,
  fuelType,
}: {
  station: FuelStation;
  fuelType: FuelType;
}): ReactNode {
  const { t } = useTranslation('fuel');
  const price = station.prices.find((candidate) => candidate.fuelType === fuelType);
  if (!price) return <CarText color="secondary">{t('noPrice')}</CarText>;
  return (
    <>
      <PriceText price={price} variant="largeTitle" />
      <PriceAge updatedAt={price.updatedAt} />
    </>
  );
}

export function CarFuel(): ReactNode {
  const { t } = useTranslation(['car', 'fuel']);
  const { isLandscape } = useCarMetrics();
  const filters = useCarFuelFilters();
  const addsStop = useAddsStop();
  const otherSort = filters.sort === 'distance' ? 'price' : 'distance';
  const sortButtonProps = {
    icon: ArrowDownUp,
    label: t(`fuel.sortBy.${otherSort}`),
    onPress: () => setCarFuelSort(otherSort),
  };
  const subtitleParts = [
    t(`fuel:types.${filters.fuelType}`),
    addsStop ? t('stations.addsStop') : t(`stations.order.${filters.sort}`),
  ];

  return (
    <CarScreen
      header={
        <CarHeader title={t('fuel.tile')} subtitle={subtitleParts.join(' · ')}>
          {isLandscape ? (
            <Button {...sortButtonProps} variant="neutral" />
          ) : (
            <IconButton {...sortButtonProps} variant="floating" />
          )}
        </CarHeader>
      }
    >
      <StationList<FuelStation>
        category={fuelCategory}
        filters={filters}
        renderStatus={({ openStatus }) =>
          openStatus.state === 'CLOSED' && <OpenStatusText status={openStatus} />
        }
        renderFigure={(station) => <FuelFigure station={station} fuelType={filters.fuelType} />}
      />
    </CarScreen>
  );
}
