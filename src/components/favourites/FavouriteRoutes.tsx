import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openPlanner } from '@/components/routing/openRoute';
import { EmptyState } from '@/components/ui';
import { savedRoutes, useSavedRoutes } from '@/store/savedRoutesStore';

import { FavouriteList } from './FavouriteList';
import { RouteFavourite } from './RouteFavourite';

export function FavouriteRoutes(): ReactNode {
  const { t } = useTranslation('favourites');
  return (
    <FavouriteList
      collection={savedRoutes}
      items={useSavedRoutes()}
      Row={RouteFavourite}
      emptyState={
        <EmptyState
          icon={Route}
          color="route"
          title={t('emptyRoutes.title')}
          message={t('emptyRoutes.message')}
          action={{ label: t('emptyRoutes.action'), onPress: openPlanner }}
        />
      }
    />
  );
}
