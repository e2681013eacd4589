import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Slider } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrafficSettingsStore } from '@/store/trafficStore';

const MIN_RADIUS_KM = 5;
const MAX_RADIUS_KM = 100;
const RADIUS_STEP_KM = 5;

export function RadiusSlider(): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance } = useFormatters();
  const radiusKm = useTrafficSettingsStore((state) => state.radiusKm);
  return (
    <Card className="px-4 pt-2.5">
      <Slider
        label={t('radius')}
        value={radiusKm}
        min={MIN_RADIUS_KM}
        max={MAX_RADIUS_KM}
        step={RADIUS_STEP_KM}
        formatValue={(value) => formatDistance(value * 1000)}
        onChange={(value) => useTrafficSettingsStore.setState({ radiusKm: value })}
      />
    </Card>
  );
}
