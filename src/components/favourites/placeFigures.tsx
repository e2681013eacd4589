/** The current values on a favourite's card. They share the card's detail query. */

import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { campingSource } from '@/api/camping';
import { chargerSource } from '@/api/chargers';
import { clubSiteSource } from '@/api/clubSites';
import { fuelSource } from '@/api/fuel';
import { usePlaceDetail } from '@/api/places';
import { RatingFigure } from '@/components/camping/RatingFigure';
import { AvailabilityText } from '@/components/chargers/AvailabilityText';
import { PowerText } from '@/components/chargers/PowerText';
import { PriceAge, PriceText } from '@/components/fuel/PriceText';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { Text } from '@/components/ui';
import type { Favourite } from '@/store/favouritesStore';
import { useSettingsStore } from '@/store/settingsStore';

interface FigureProps {
  id: string;
}

function FuelPrice({ id }: FigureProps): ReactNode {
  const { t } = useTranslation('fuel');
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  const station = usePlaceDetail(fuelSource, id).data;
  const price = station?.prices.find((other) => other.fuelType === fuelType);
  return (
    <View className="items-end">
      {price && <PriceText price={price} />}
      <Text variant="caption" color="secondary">
        {price ? t(`types.${fuelType}`) : t('noPrice')}
      </Text>
      {price && <PriceAge updatedAt={price.updatedAt} />}
    </View>
  );
}

function FuelOpenStatus({ id }: FigureProps): ReactNode {
  const station = usePlaceDetail(fuelSource, id).data;
  return station && <OpenStatusText status={station.openStatus} />;
}

function ChargerPower({ id }: FigureProps): ReactNode {
  const station = usePlaceDetail(chargerSource, id).data;
  return station && <PowerText powerKw={station.maxPowerKw} />;
}

function ChargerAvailability({ id }: FigureProps): ReactNode {
  const station = usePlaceDetail(chargerSource, id).data;
  return station && <AvailabilityText availability={station} />;
}

function CampsiteRating({ id }: FigureProps): ReactNode {
  const site = usePlaceDetail(campingSource, id).data;
  return site && <RatingFigure rating={site.rating} />;
}

function ClubSiteOpenStatus({ id }: FigureProps): ReactNode {
  const site = usePlaceDetail(clubSiteSource, id).data;
  return site && <OpenStatusText status={site.openStatus} />;
}

type PlaceFigures = Partial<Record<'Figure' | 'Status', ComponentType<FigureProps>>>;

export const placeFigures: Partial<Record<Favourite['targetType'], PlaceFigures>> = {
  FUEL: { Figure: FuelPrice, Status: FuelOpenStatus },
  CHARGER: { Figure: ChargerPower, Status: ChargerAvailability },
  CAMPSITE: { Figure: CampsiteRating },
  CLUB_SITE: { Status: ClubSiteOpenStatus },
};
