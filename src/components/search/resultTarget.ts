import type { SearchResult } from '@/services/routing';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { formatCoordinates, type LatLng } from '@/utils/geo';

/** An address is identified by its position, because index ids change between imports. */
export function createAddressTarget({ lat, lng }: LatLng, label: string): FavouriteTarget {
  return { targetType: 'ADDRESS', targetId: formatCoordinates({ lat, lng }), label, lat, lng };
}

export function createResultTarget(result: SearchResult): FavouriteTarget {
  const { kind, id, name: label, lat, lng } = result;
  const address = result.detail ?? undefined;
  if (kind === 'FUEL' || kind === 'CHARGER' || kind === 'CAMPSITE' || kind === 'CLUB_SITE') {
    return { targetType: kind, targetId: id, label, lat, lng, address };
  }
  return { ...createAddressTarget(result, label), address };
}
