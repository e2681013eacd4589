import { useCoverage } from '@/api/coverage';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useLocationStore } from '@/store/locationStore';
import { useRecentsStore } from '@/store/recentsStore';
import type { Bounds, LatLng } from '@/utils/geo';

export type HomeCenter =
  | { source: 'position'; center: LatLng }
  | { source: 'coverage'; center: LatLng; bounds: Bounds }
  | { source: 'search'; center: LatLng; label: string }
  | { source: 'pending' | 'none'; center: null };

/** Where maps and lists start: the position, else the last searched place, else the loaded data. */
export function useHomeCenter(): HomeCenter {
  const position = useCoarsePosition();
  const isLocating = useLocationStore((state) => state.isLocating);
  const lastSearched = useRecentsStore(({ places }) => places[0]);
  const coverage = useCoverage();

  if (position) return { source: 'position', center: position };
  if (isLocating) return { source: 'pending', center: null };
  if (lastSearched) return { source: 'search', center: lastSearched, label: lastSearched.label };
  if (coverage.data?.center && coverage.data.bounds) {
    const { west, south, east, north } = coverage.data.bounds;
    return { source: 'coverage', center: coverage.data.center, bounds: [west, south, east, north] };
  }
  return { source: coverage.isPending ? 'pending' : 'none', center: null };
}
