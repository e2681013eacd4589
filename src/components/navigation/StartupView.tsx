import LocateOff from 'lucide-react-native/icons/locate-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useRequestLocation } from '@/hooks/useLocation';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useLocationStore } from '@/store/locationStore';
import type { NavigationStartup } from '@/store/navigationStore';

import { MessageBanner } from './BannerFrame';
import { NavigationLayout } from './NavigationLayout';
import { PanelFrame } from './TripBar';

function PermissionPrompt(): ReactNode {
  const { t } = useTranslation('navigation');
  const controller = useNavigationController();
  const requestLocation = useRequestLocation();
  const permission = useLocationStore((state) => state.permission);

  // The permission can also be granted in the system settings, outside the app.
  useEffect(() => {
    if (permission === 'granted') void controller.retry();
  }, [controller, permission]);

  return (
    <EmptyState
      icon={LocateOff}
      title={t('startup.noPermission.title')}
      message={t('startup.noPermission.message')}
      action={{
        label: t(permission === 'blocked' ? 'startup.openSettings' : 'startup.allowLocation'),
        onPress: () => void requestLocation(),
      }}
    />
  );
}

/** A session that is locating or calculating, or the reason why it cannot start. */
export function StartupView({ startup }: { startup: NavigationStartup }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const controller = useNavigationController();
  const { phase, destination, error } = startup;
  const endSession = () => controller.end();
  const retryStart = () => void controller.retry();
  useAndroidBack(endSession);

  if (phase === 'locating' || phase === 'calculating') {
    return (
      <NavigationLayout
        banner={<MessageBanner title={t(`startup.${phase}`)} message={getStopName(destination)} />}
        panel={
          <PanelFrame>
            <View className="flex-row items-center gap-3 p-4">
              <View className="flex-1">
                <SkeletonGroup className="gap-2">
                  <Skeleton className="h-6 w-24" />
                  <Skeleton className="h-4 w-36" />
                </SkeletonGroup>
              </View>
              <Button label={t('common:actions.cancel')} variant="secondary" onPress={endSession} />
            </View>
          </PanelFrame>
        }
      />
    );
  }
  return (
    <Screen title={getStopName(destination)} onBack={endSession}>
      {phase === 'noPermission' && <PermissionPrompt />}
      {phase === 'noPosition' && (
        <EmptyState
          icon={SatelliteDish}
          title={t('startup.noPosition.title')}
          message={t('startup.noPosition.message')}
          action={{ label: t('common:actions.retry'), onPress: retryStart }}
        />
      )}
      {phase === 'failed' && <ErrorState error={error} onRetry={retryStart} />}
    </Screen>
  );
}
