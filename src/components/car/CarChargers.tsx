import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeStation } from '@/api/chargers';
import { useAddsStop } from '@/car/useCarActions';
import { AvailabilityText } from '@/components/chargers/AvailabilityText';
import { chargerCategory } from '@/components/chargers/chargerCategory';
import { PowerText } from '@/components/chargers/PowerText';
import { chargerFilterStore } from '@/store/chargerFilterStore';

import { CarHeader, CarScreen } from './CarScreen';
import { StationList } from './StationList';

export function CarChargers(): ReactNode {
  const { t } = useTranslation('car');
  const filters = chargerFilterStore.useFilters();
  const addsStop = useAddsStop();
  const subtitleParts = [
    ...chargerCategory.getActiveFilters(filters).map(({ label }) => label),
    t(addsStop ? 'stations.addsStop' : 'stations.order.distance'),
  ];
  return (
    <CarScreen
      header={<CarHeader title={t('chargers.tile')} subtitle={subtitleParts.join(' · ')} />}
    >
      <StationList<ChargeStation>
        category={chargerCategory}
        filters={filters}
        renderFigure={(station) => (
          <>
            <PowerText powerKw={station.maxPowerKw} />
            <AvailabilityText availability={station} />
          </>
        )}
      />
    </CarScreen>
  );
}
