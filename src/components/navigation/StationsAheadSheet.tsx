import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/client';
import { PowerText } from '@/components/chargers/PowerText';
import { BestValueAhead } from '@/components/plans/BestValueAhead';
import { getStationName } from '@/components/plans/planText';
import { EmptyState, Icon, Notice, Section, Sheet, showToast, Text } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { canAddStop } from '@/guidance/stops';
import { useFormatters } from '@/hooks/useFormatters';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useNavigationStore } from '@/store/navigationStore';

const MAX_STATION_COUNT = 12;

type Station = Schemas['FuelStationAlongRoute'] | Schemas['ChargerAlongRoute'];

function StationFigure({ station }: { station: Station }): ReactNode {
  const { formatAge, formatPumpPrice } = useFormatters();
  if ('maxPowerKw' in station) return <PowerText powerKw={station.maxPowerKw} />;
  const { price, priceUpdatedAt, isPriceStale } = station;
  if (price === null) return null;
  return (
    <View className="items-end">
      <Text variant="title2" color={isPriceStale ? 'secondary' : 'text'} tabular>
        {formatPumpPrice(price)}
      </Text>
      {isPriceStale && priceUpdatedAt && (
        <Text variant="caption" color="secondary">
          {formatAge(priceUpdatedAt)}
        </Text>
      )}
    </View>
  );
}

interface StationsAheadProps {
  guidance: GuidanceState;
  stations: Station[];
  onAdded: () => void;
}

function StationList({ guidance, stations, onAdded }: StationsAheadProps): ReactNode {
  const { t } = useTranslation(['navigation', 'plans']);
  const preferences = useNavigationStore((state) => state.preferences);
  const { formatDistance } = useFormatters();
  const controller = useNavigationController();

  function addStation(station: Schemas['StationAlongRoute']): void {
    const name = getStationName(station);
    controller.addStop({ ...station, label: name }, station.distanceAlongM);
    showToast(t('stations.added', { name }));
    onAdded();
  }

  const fuelType = preferences?.profile.fuelType;
  const usesFuel = preferences && fuelType && fuelType !== 'ELECTRIC';
  return (
    <>
      {usesFuel && (
        <BestValueAhead
          key={guidance.route.option.id}
          guidance={guidance}
          preferences={preferences}
          fuelType={fuelType}
          onSelect={addStation}
        />
      )}
      <Section
        title={usesFuel ? t('plans:ahead.nextTitle') : undefined}
        footer={t('stations.hint')}
      >
        {stations.map((station) => (
          <Pressable
            key={station.id}
            role="button"
            testID="station-ahead"
            accessibilityHint={t('stations.hint')}
            className="min-h-16 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
            onPress={() => addStation(station)}
          >
            <View className="flex-1">
              <Text variant="headline" numberOfLines={1}>
                {getStationName(station)}
              </Text>
              <Text variant="footnote" color="secondary" tabular>
                {t('stations.distance', {
                  ahead: formatDistance(station.distanceAlongM - guidance.progressM),
                  offset: formatDistance(station.distanceFromRouteM),
                })}
              </Text>
            </View>
            <StationFigure station={station} />
            <Icon icon={CirclePlus} color="tint" size={26} />
          </Pressable>
        ))}
      </Section>
    </>
  );
}

interface StationsAheadSheetProps {
  visible: boolean;
  guidance: GuidanceState;
  onClose: () => void;
}

/** The best-value and the next fuel stations, or the next chargers. A tap adds a stop. */
export function StationsAheadSheet({
  visible,
  guidance,
  onClose,
}: StationsAheadSheetProps): ReactNode {
  const { t } = useTranslation('navigation');
  const isElectric = useNavigationStore(
    (state) => state.preferences?.profile.fuelType === 'ELECTRIC',
  );
  if (!visible) return null;

  const { route, progressM, remainingStops } = guidance;
  const stationsAlong: Station[] = isElectric ? route.option.chargers : route.option.fuelStations;
  const stations = stationsAlong
    .filter(({ distanceAlongM }) => distanceAlongM > progressM)
    .filter(({ lat, lng }) => !remainingStops.some((stop) => stop.lat === lat && stop.lng === lng))
    .slice(0, MAX_STATION_COUNT);

  return (
    <Sheet
      visible
      title={t(isElectric ? 'stations.chargersTitle' : 'stations.fuelTitle')}
      snapPoints={stations.length > 5 ? ['62%', '100%'] : undefined}
      onClose={onClose}
    >
      {!canAddStop(guidance) ? (
        <Notice message={t('stations.tooManyStops')} />
      ) : stations.length === 0 ? (
        <EmptyState
          icon={isElectric ? Zap : Fuel}
          title={t('stations.emptyTitle')}
          message={t(isElectric ? 'stations.noChargers' : 'stations.noFuel')}
          action={{ label: t('end.cancel'), onPress: onClose }}
        />
      ) : (
        <StationList guidance={guidance} stations={stations} onAdded={onClose} />
      )}
    </Sheet>
  );
}
