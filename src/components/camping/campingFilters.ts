import type { CampingFilters } from '@/api/camping';
import type { ActiveFilter } from '@/components/places/types';
import { i18n } from '@/i18n';
import { toggleValue } from '@/utils/arrays';

export function formatMinRating(minRating: number): string {
  return i18n.t('camping:filters.fromRating', { rating: minRating });
}

export function getActiveFilters(filters: CampingFilters): ActiveFilter<CampingFilters>[] {
  const { kind, minRating, facilities } = filters;
  return [
    ...(kind ? [{ label: i18n.t(`camping:filters.kinds.${kind}`), removal: { kind: null } }] : []),
    ...(minRating === null
      ? []
      : [{ label: formatMinRating(minRating), removal: { minRating: null } }]),
    ...facilities.map((facility) => ({
      label: i18n.t(`camping:facilities.${facility}`),
      removal: { facilities: toggleValue(facilities, facility) },
    })),
  ];
}
