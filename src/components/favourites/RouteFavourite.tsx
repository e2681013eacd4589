import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openRouteInPlanner, openRouteOptions } from '@/components/routing/openRoute';
import { Badge, IconTile, Text } from '@/components/ui';
import { vehicleIcons } from '@/components/vehicles/vehicleTypes';
import { saveRoute, setRouteDeleted, type SavedRoute } from '@/store/savedRoutesStore';

import { FavouriteCard, type FavouriteActions, type FavouriteItemProps } from './FavouriteCard';

export function RouteFavourite({
  item: route,
  ...card
}: FavouriteItemProps<SavedRoute>): ReactNode {
  const { t } = useTranslation(['favourites', 'vehicles']);
  const { stops, profile } = route.request;
  const endpoints = [stops[0]?.label, stops.at(-1)?.label].filter(Boolean).join(' → ');
  const viaCount = stops.length - 2;
  const actions: FavouriteActions = {
    name: route.name,
    open: () => openRouteInPlanner(route.request, route.id),
    navigate: () => openRouteOptions(route.request, route.id),
    rename: (name) => saveRoute({ ...route, name }),
    setDeleted: (isDeleted) => setRouteDeleted(route, isDeleted),
  };

  return (
    <FavouriteCard
      {...card}
      actions={actions}
      leading={<IconTile icon={vehicleIcons[profile.type]} color="route" size={44} />}
      subtitle={endpoints === route.name ? null : endpoints}
    >
      <Text variant="footnote" color="secondary">
        {t(`vehicles:types.${profile.type}`)}
        {viaCount > 0 && ` · ${t('stops', { count: viaCount })}`}
      </Text>
      {route.source === 'WEB' && <Badge label={t('web')} icon={Globe} color="tint" />}
    </FavouriteCard>
  );
}
