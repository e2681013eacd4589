import { useFocusEffect } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openCarHome } from '@/car/useCarActions';
import { MessageBanner } from '@/components/navigation/BannerFrame';
import { GuidanceBanner } from '@/components/navigation/GuidanceBanner';
import { GuidanceNotices } from '@/components/navigation/GuidanceNotices';
import { MapControls } from '@/components/navigation/MapControls';
import { NavigationLayout } from '@/components/navigation/NavigationLayout';
import { NavigationMap } from '@/components/navigation/NavigationMap';
import { StartupView } from '@/components/navigation/StartupView';
import { TripBar } from '@/components/navigation/TripBar';
import { useCameraMode } from '@/components/navigation/useCameraMode';
import { Button, IconButton } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { NO_PADDING } from '@/services/mapView';
import { useHasSession, useNavigationStore } from '@/store/navigationStore';

import { CarDialog } from './CarDialog';
import { useCarMetrics } from './useCarMetrics';

function EndDialog({
  guidance: { remainingStops },
  onClose,
}: {
  guidance: GuidanceState;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['navigation', 'car']);
  const controller = useNavigationController();
  const buttonProps = { className: 'shrink grow' };
  return (
    <CarDialog
      title={t('end.title')}
      message={t('end.message', { name: getStopName(remainingStops.at(-1)!) })}
      onClose={onClose}
    >
      <Button {...buttonProps} label={t('end.cancel')} variant="neutral" onPress={onClose} />
      {remainingStops.length > 1 && (
        <Button
          {...buttonProps}
          label={t('car:navigation.skipStop')}
          variant="secondary"
          onPress={() => {
            controller.skipStop();
            onClose();
          }}
        />
      )}
      <Button
        {...buttonProps}
        label={t('end.confirm')}
        variant="destructive"
        onPress={() => controller.end()}
      />
    </CarDialog>
  );
}

function CarGuidance({ guidance }: { guidance: GuidanceState }): ReactNode {
  const { t } = useTranslation(['navigation', 'car', 'common']);
  const controller = useNavigationController();
  const { isPhone, isLandscape, guidanceScale } = useCarMetrics();
  const [cameraMode, setCameraMode] = useCameraMode(false);
  const [mapPadding, setMapPadding] = useState(NO_PADDING);
  const [isEnding, setIsEnding] = useState(false);
  useAndroidBack(openCarHome);

  const map = (
    <NavigationMap
      guidance={guidance}
      cameraMode={cameraMode}
      padding={mapPadding}
      onGestureStart={() => setCameraMode('free')}
    />
  );
  const hasArrived = guidance.status === 'ARRIVED';
  const destinationName = getStopName(guidance.remainingStops.at(-1)!);

  return (
    <>
      <NavigationLayout
        map={map}
        banner={
          hasArrived ? (
            <MessageBanner icon={Flag} title={t('arrival.title')} message={destinationName} />
          ) : (
            <GuidanceBanner guidance={guidance} />
          )
        }
        panel={
          hasArrived ? (
            <Button label={t('common:actions.done')} onPress={() => controller.end()} />
          ) : (
            <TripBar
              guidance={guidance}
              showsNextStop={!(isPhone && isLandscape)}
              onEnd={() => setIsEnding(true)}
            />
          )
        }
        columnScale={guidanceScale}
        onMapPaddingChange={setMapPadding}
      >
        {!hasArrived && (
          <>
            <GuidanceNotices guidance={guidance} />
            <MapControls
              guidance={guidance}
              cameraMode={cameraMode}
              onCameraModeChange={setCameraMode}
            >
              <IconButton
                icon={LayoutGrid}
                label={t('car:navigation.openHome')}
                variant="floating"
                onPress={openCarHome}
              />
            </MapControls>
          </>
        )}
      </NavigationLayout>
      {isEnding && !hasArrived && (
        <EndDialog guidance={guidance} onClose={() => setIsEnding(false)} />
      )}
    </>
  );
}

/** Renders the session that the phone's Navigation screen renders, and closes when there is none. */
export function CarNavigation(): ReactNode {
  const startup = useNavigationStore((state) => state.startup);
  const guidance = useNavigationStore((state) => state.guidance);
  const hasSession = useHasSession();

  useFocusEffect(
    useCallback(() => {
      if (!hasSession) openCarHome();
    }, [hasSession]),
  );

  if (guidance) return <CarGuidance guidance={guidance} />;
  return startup && <StartupView startup={startup} />;
}
