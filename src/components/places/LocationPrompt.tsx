import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import { useLocationStore } from '@/store/locationStore';

/** Asks for location access while no position is available; otherwise renders nothing. */
export function LocationPrompt({
  floating,
  className = '',
}: {
  floating?: boolean;
  className?: string;
}): ReactNode {
  const { t } = useTranslation('map');
  const requestLocation = useRequestLocation();
  const isMissing = useLocationStore(({ position, isLocating }) => !position && !isLocating);
  const isGranted = useLocationStore(({ permission }) => permission === 'granted');
  if (!isMissing) return null;
  return (
    <Card floating={floating} className={`overflow-hidden ${className}`}>
      <Notice
        icon={LocateOff}
        message={t(isGranted ? 'location.unavailable' : 'location.denied')}
        action={{
          label: t(isGranted ? 'location.settings' : 'location.allow'),
          onPress: requestLocation,
        }}
      />
    </Card>
  );
}
