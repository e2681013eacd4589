import { usePathname } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Waypoint } from '@/services/routing';
import { closePlace } from '@/store/placeStore';

import { addStopWithFeedback } from './addStopWithFeedback';
import { openPlanner } from './openRoute';

/** The place sheet's action that adds its place to the planned route. */
export function AddStopButton({
  place,
  className,
}: {
  place: Waypoint;
  className?: string;
}): ReactNode {
  const { t } = useTranslation('routing');
  const showsRoute = usePathname() === '/route-options';

  function addPlace(): void {
    if (!addStopWithFeedback(place)) return;
    closePlace();
    if (!showsRoute) openPlanner();
  }

  return (
    <Button
      icon={MapPinPlus}
      label={t('stops.add')}
      variant="secondary"
      className={className}
      onPress={addPlace}
    />
  );
}
