import Fuel from 'lucide-react-native/icons/fuel';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { GuidanceState } from '@/guidance/state';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useNavigationStore, useVoiceStore } from '@/store/navigationStore';
import { isMotorised } from '@/store/vehiclesStore';

import { SpeedDisplay } from './SpeedDisplay';
import type { CameraMode } from './useCameraMode';

/** The border separates a button from the dark map, on which its shadow does not show. */
const BUTTON_PROPS = { size: 52, className: 'border border-separator' };

interface MapControlsProps {
  guidance: GuidanceState;
  cameraMode: CameraMode;
  onCameraModeChange: (mode: CameraMode) => void;
  onShowStations?: () => void;
  /** Further buttons, shown above the others. */
  children?: ReactNode;
}

export function MapControls({
  guidance,
  cameraMode,
  onCameraModeChange,
  onShowStations,
  children,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation('navigation');
  const controller = useNavigationController();
  const isMuted = useVoiceStore((state) => state.isMuted);
  const profile = useNavigationStore((state) => state.preferences?.profile);
  const isDriving = profile !== undefined && isMotorised(profile.type);
  const isElectric = profile?.fuelType === 'ELECTRIC';
  const isFollowing = cameraMode === 'follow';

  return (
    // Positioned absolutely, so that tall notices cannot push the buttons off the screen.
    <View
      className="absolute inset-x-0 bottom-0 flex-row items-end justify-between"
      pointerEvents="box-none"
    >
      {/* The margin leaves room for the map's attribution. */}
      <View className="mb-10" pointerEvents="none">
        {isDriving && <SpeedDisplay guidance={guidance} />}
      </View>
      <View className="gap-2.5" pointerEvents="box-none">
        {children}
        {isDriving && onShowStations && (
          <IconButton
            icon={isElectric ? Zap : Fuel}
            label={t(isElectric ? 'stations.chargersTitle' : 'stations.fuelTitle')}
            variant="floating"
            {...BUTTON_PROPS}
            onPress={onShowStations}
          />
        )}
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
          color={isMuted ? 'error' : 'text'}
          variant="floating"
          {...BUTTON_PROPS}
          onPress={() => controller.setMuted(!isMuted)}
        />
        <IconButton
          icon={isFollowing ? Route : Navigation2}
          label={t(isFollowing ? 'controls.overview' : 'controls.recentre')}
          variant={isFollowing ? 'floating' : 'primary'}
          filled={!isFollowing}
          {...BUTTON_PROPS}
          onPress={() => onCameraModeChange(isFollowing ? 'overview' : 'follow')}
        />
      </View>
    </View>
  );
}
