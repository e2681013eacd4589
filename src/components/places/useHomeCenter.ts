import { useCoverage } from '@/api/coverage';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useLocationStore } from '@/store/locationStore';
import { useRecentsStore } from '@/store/recentsStore';
import type { LatLng } from '@/utils/geo';

export type HomeCenter =
  | { source: 'position' | 'coverage'; center: LatLng }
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
  if (coverage.data?.center) return { source: 'coverage', center: coverage.data.center };
  return { source: coverage.isPending ? 'pending' : 'none', center: null };
}
