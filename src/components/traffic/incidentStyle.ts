import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import Info from 'lucide-react-native/icons/info';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IncidentKind } from '@/api/traffic';
import type { ColorName } from '@/theme';

export const incidentStyles: Record<IncidentKind, { icon: LucideIcon; color: ColorName }> = {
  CLOSURE: { icon: Ban, color: 'text' },
  ACCIDENT: { icon: TriangleAlert, color: 'priceHigh' },
  JAM: { icon: CarFront, color: 'priceHigh' },
  ROADWORKS: { icon: TrafficCone, color: 'priceMid' },
  OTHER: { icon: Info, color: 'secondary' },
};

const MIN_SHOWN_DELAY_S = 60;
const MIN_SEVERE_DELAY_S = 300;

/** Null for a delay that is too short to show. */
export function getDelayColor(delayS: number | null): ColorName | null {
  if (delayS === null || delayS < MIN_SHOWN_DELAY_S) return null;
  return delayS >= MIN_SEVERE_DELAY_S ? 'priceHigh' : 'priceMid';
}
