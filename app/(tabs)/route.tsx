import { router, useIsFocused } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReverseGeocoding } from '@/api/search';
import { LocationPrompt } from '@/components/places/LocationPrompt';
import { AvoidChooser } from '@/components/routing/planner/AvoidChooser';
import { RecentRoutes } from '@/components/routing/planner/RecentRoutes';
import { StopList } from '@/components/routing/planner/StopList';
import { VehicleChooser } from '@/components/routing/planner/VehicleChooser';
import { useEditedRoute } from '@/components/routing/useEditedRoute';
import { Button, Notice, Screen, showUndoToast } from '@/components/ui';
import { useCoarsePosition } from '@/hooks/useLocation';
import { CURRENT_POSITION, resetStops, useRouteDraftStore } from '@/store/routeDraftStore';

export default function RoutePlannerScreen(): ReactNode {
  const { t } = useTranslation('routing');
  const places = useRouteDraftStore((draft) => draft.stops).map(({ place }) => place);
  const editedRoute = useEditedRoute();
  const position = useCoarsePosition();
  const isFocused = useIsFocused();
  const usesPosition = places.includes(CURRENT_POSITION);
  // The tab stays mounted during a drive, which must not geocode every new position.
  const currentAddress = useReverseGeocoding(usesPosition && isFocused ? position : null).data
    ?.label;
  const isComplete = !places.includes(null) && (!usesPosition || position !== null);
  const isPristine = places[0] === CURRENT_POSITION && places.length === 2 && !places[1];
  return (
    <Screen
      title={t('planner.title')}
      headerRight={
        !isPristine && (
          <Button
            label={t('planner.reset')}
            variant="plain"
            size="small"
            onPress={() => showUndoToast(t('planner.wasReset'), resetStops())}
          />
        )
      }
      footer={
        <Button
          label={t('planner.calculate')}
          disabled={!isComplete}
          onPress={() => router.push('/route-options')}
        />
      }
    >
      <View className="gap-2">
        {editedRoute && (
          <Notice icon={Bookmark} message={t('planner.editing', { name: editedRoute.name })} />
        )}
        <StopList currentAddress={currentAddress} />
        {usesPosition && <LocationPrompt />}
      </View>
      <VehicleChooser />
      <AvoidChooser />
      <RecentRoutes />
    </Screen>
  );
}
