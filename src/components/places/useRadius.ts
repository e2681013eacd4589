import { useBrowseStore } from '@/store/browseStore';
import type { Formatters } from '@/utils/formatters';

import type { PlaceCategory } from './types';

export function useRadiusKm({ layer, defaultRadiusKm }: PlaceCategory): number {
  return useBrowseStore((state) => state.radiusKmByLayer[layer] ?? defaultRadiusKm);
}

/** A radius needs no decimal: "5 km" rather than "5.0 km". */
export function formatRadius({ formatDistance }: Formatters, radiusKm: number): string {
  return formatDistance(radiusKm * 1000).replace(/[.,]0(?=\s)/, '');
}
