import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearableSection } from '@/components/search/ClearableSection';
import { SearchRow } from '@/components/search/SearchRow';
import { showUndoToast } from '@/components/ui';
import { vehicleIcons } from '@/components/vehicles/vehicleTypes';
import { clearRecents, useRecentsStore } from '@/store/recentsStore';

import { describeOrigin } from '../describeOrigin';
import { openRouteOptions } from '../openRoute';

const MAX_SHOWN_ROUTE_COUNT = 5;

export function RecentRoutes(): ReactNode {
  const { t } = useTranslation('routing');
  const routes = useRecentsStore((state) => state.routes);
  if (routes.length === 0) return null;
  return (
    <ClearableSection
      title={t('planner.recentRoutes')}
      onClear={() => showUndoToast(t('planner.recentsCleared'), clearRecents('routes'))}
    >
      {routes.slice(0, MAX_SHOWN_ROUTE_COUNT).map((route, index) => (
        <SearchRow
          key={index}
          icon={vehicleIcons[route.profile.type]}
          color="secondary"
          title={route.stops[route.stops.length - 1]?.label ?? ''}
          subtitle={describeOrigin(route)}
          onPress={() => openRouteOptions(route)}
        />
      ))}
    </ClearableSection>
  );
}
