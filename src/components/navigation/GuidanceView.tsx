import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CarModeButton } from '@/components/car/CarModeButton';
import { ConfirmSheet } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { NO_PADDING } from '@/services/mapView';

import { ArrivalSheet } from './ArrivalSheet';
import { GuidanceBanner } from './GuidanceBanner';
import { GuidanceNotices } from './GuidanceNotices';
import { MapControls } from './MapControls';
import { NavigationLayout } from './NavigationLayout';
import { NavigationMap } from './NavigationMap';
import { StationsAheadSheet } from './StationsAheadSheet';
import { TripBar } from './TripBar';
import { useCameraMode } from './useCameraMode';

interface GuidanceViewProps {
  guidance: GuidanceState;
  startsWithOverview: boolean;
}

export function GuidanceView({ guidance, startsWithOverview }: GuidanceViewProps): ReactNode {
  const { t } = useTranslation('navigation');
  const controller = useNavigationController();
  const [cameraMode, setCameraMode] = useCameraMode(startsWithOverview);
  const [mapPadding, setMapPadding] = useState(NO_PADDING);
  const [openSheet, setOpenSheet] = useState<'stations' | 'end' | null>(null);
  const hasArrived = guidance.status === 'ARRIVED';
  const closeSheet = () => setOpenSheet(null);
  useAndroidBack(() => setOpenSheet('end'), !hasArrived);

  return (
    <>
      <NavigationLayout
        map={
          <NavigationMap
            guidance={guidance}
            cameraMode={cameraMode}
            padding={mapPadding}
            onGestureStart={() => setCameraMode('free')}
          />
        }
        banner={!hasArrived && <GuidanceBanner guidance={guidance} />}
        panel={!hasArrived && <TripBar guidance={guidance} onEnd={() => setOpenSheet('end')} />}
        onMapPaddingChange={setMapPadding}
      >
        {!hasArrived && (
          <>
            <GuidanceNotices guidance={guidance} />
            <MapControls
              guidance={guidance}
              cameraMode={cameraMode}
              onCameraModeChange={setCameraMode}
              onShowStations={() => setOpenSheet('stations')}
            >
              <CarModeButton size={52} />
            </MapControls>
          </>
        )}
      </NavigationLayout>
      <StationsAheadSheet
        visible={openSheet === 'stations' && !hasArrived}
        guidance={guidance}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'end' && !hasArrived}
        title={t('end.title')}
        message={t('end.message', { name: getStopName(guidance.remainingStops.at(-1)!) })}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        destructive
        onConfirm={() => controller.end()}
        onClose={closeSheet}
      />
      {hasArrived && <ArrivalSheet destination={guidance.remainingStops.at(-1)!} />}
    </>
  );
}
