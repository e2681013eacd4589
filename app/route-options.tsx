import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openPlanner } from '@/components/routing/openRoute';
import { RouteOptions } from '@/components/routing/options/RouteOptions';
import { useDraftRequest } from '@/components/routing/useDraftRequest';
import { EmptyState, Screen } from '@/components/ui';
import { useLocationStore } from '@/store/locationStore';
import type { LatLng } from '@/utils/geo';

/** The first position since mounting, so that moving does not recalculate the options. */
function useFirstPosition(): LatLng | null {
  const [firstPosition, setFirstPosition] = useState<LatLng | null>(null);
  const position = useLocationStore((state) => firstPosition ?? state.position);
  if (position && !firstPosition) setFirstPosition({ lat: position.lat, lng: position.lng });
  return firstPosition;
}

export default function RouteOptionsScreen(): ReactNode {
  const { t } = useTranslation('routing');
  const request = useDraftRequest(useFirstPosition());
  if (request) return <RouteOptions request={request} />;
  return (
    <Screen title={t('options.title')}>
      <EmptyState
        icon={Route}
        title={t('options.incomplete')}
        action={{ label: t('options.editRoute'), onPress: openPlanner }}
      />
    </Screen>
  );
}
