import { useMemo, type ReactNode } from 'react';

import { MapCanvas } from '@/components/map/MapCanvas';
import { useBottomClearance } from '@/components/ui';
import { useCoarsePosition } from '@/hooks/useLocation';

export default function MapScreen(): ReactNode {
  const center = useCoarsePosition();
  const bottom = useBottomClearance();
  const camera = useMemo(
    () => (center ? { center, zoom: 12 } : { center: { lat: 48, lng: 10 }, zoom: 3 }),
    [center],
  );
  return <MapCanvas camera={camera} overlays={[]} attributionInsets={{ bottom }} />;
}
