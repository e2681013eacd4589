import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption, RouteRequest } from '@/services/routing';

import { addStopWithFeedback } from '../addStopWithFeedback';
import { DetailSection } from './DetailRow';
import { StationRow, type Station } from './StationRow';

const PREVIEW_COUNT = 3;
const CORRIDOR_M = 2000;

function findCheapestStation({ fuelStations }: RouteOption): Station | undefined {
  const priced = fuelStations.filter(({ price, isPriceStale }) => price !== null && !isPriceStale);
  return priced.length > 1
    ? priced.sort((first, second) => first.price! - second.price!)[0]
    : undefined;
}

/** The first stations in route order; `highlighted` is among them even if it comes later. */
function selectPreview(stations: Station[], highlighted: Station | undefined): Station[] {
  const first = stations.slice(0, PREVIEW_COUNT);
  const isBeyondPreview = highlighted && stations.indexOf(highlighted) >= PREVIEW_COUNT;
  return isBeyondPreview ? [...first.slice(0, -1), highlighted] : first;
}

export function StationsAlongRoute({
  option,
  request,
}: {
  option: RouteOption;
  request: RouteRequest;
}): ReactNode {
  const { t } = useTranslation('routing');
  const { formatDistance } = useFormatters();
  const [kind, setKind] = useState<'fuel' | 'chargers'>(
    request.profile.fuelType === 'ELECTRIC' ? 'chargers' : 'fuel',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stations: Station[] = kind === 'fuel' ? option.fuelStations : option.chargers;
  const totalCount = kind === 'fuel' ? option.fuelStationCount : option.chargerCount;
  const cheapestStation = findCheapestStation(option);

  function addStation({ lat, lng, legIndex }: Station, name: string): void {
    setIsSheetOpen(false);
    addStopWithFeedback({ label: name, lat, lng }, legIndex + 1);
  }

  function renderList(listedStations: Station[]): ReactNode {
    if (listedStations.length === 0) {
      return (
        <Text variant="footnote" color="secondary" className="py-1">
          {t('stations.none', { distance: formatDistance(CORRIDOR_M) })}
        </Text>
      );
    }
    return (
      <View role="list">
        {listedStations.map((station) => (
          <StationRow
            key={station.id}
            station={station}
            isCheapest={station === cheapestStation}
            isStop={request.stops.some(
              ({ lat, lng }) => lat === station.lat && lng === station.lng,
            )}
            onAdd={addStation}
          />
        ))}
      </View>
    );
  }

  const kindControl = (
    <SegmentedControl
      label={t('stations.title')}
      value={kind}
      onChange={setKind}
      options={[
        { value: 'fuel', label: t('stations.fuel', { total: option.fuelStationCount }) },
        { value: 'chargers', label: t('stations.chargers', { total: option.chargerCount }) },
      ]}
    />
  );
  return (
    <DetailSection title={t('stations.title')}>
      {kindControl}
      {renderList(selectPreview(stations, cheapestStation))}
      {stations.length > PREVIEW_COUNT && (
        <Button
          label={t('stations.showAll')}
          variant="plain"
          size="small"
          className="-my-2"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('stations.title')}
        header={kindControl}
        snapPoints={['80%']}
      >
        {totalCount > stations.length && (
          <Text variant="caption" color="secondary">
            {t(`stations.${kind}Excerpt`)}
          </Text>
        )}
        {isSheetOpen && renderList(stations)}
      </Sheet>
    </DetailSection>
  );
}
