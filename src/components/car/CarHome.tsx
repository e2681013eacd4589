import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { namedAddresses } from '@/components/favourites/namedAddresses';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/services';

import { CarScreen } from './CarScreen';
import { FeedbackRequest } from './FeedbackRequest';
import { HomeHeader } from './HomeHeader';
import { AddressTile, FavouritesTile, RecentRoutesTile } from './HomeTiles';
import { ChargersTile, FuelTile } from './StationTiles';
import { useCarMetrics } from './useCarMetrics';

export function CarHome(): ReactNode {
  const { carConnection } = useServices();
  const { gap, isLandscape } = useCarMetrics();
  useAndroidBack(() => carConnection.disconnect(), useIsFocused());

  const home = <AddressTile key="home" address={namedAddresses[0]} />;
  const work = <AddressTile key="work" address={namedAddresses[1]} />;
  const favourites = <FavouritesTile key="favourites" />;
  const routes = <RecentRoutesTile key="routes" />;
  const fuel = <FuelTile key="fuel" />;
  const chargers = <ChargersTile key="chargers" />;
  const rows = isLandscape
    ? [
        [home, favourites, fuel],
        [work, routes, chargers],
      ]
    : [
        [home, work],
        [favourites, routes],
        [fuel, chargers],
      ];

  return (
    <>
      <CarScreen header={<HomeHeader />}>
        {rows.map((tiles, index) => (
          <View key={index} className="grow flex-row" style={{ gap }}>
            {tiles}
          </View>
        ))}
      </CarScreen>
      <FeedbackRequest />
    </>
  );
}
