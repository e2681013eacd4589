import type { LocationPermission } from '@/services/location';
import type { LatLng } from '@/utils/geo';

import { getDevelopmentApiUrl } from './apiUrl';

const KONSTANZ = '47.6633,9.1753';

/** Reads a URL parameter. It is remembered for the tab, since the router rewrites the URL. */
export function readPreviewOption(name: string): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(`preview/${name}`, value);
  return sessionStorage.getItem(`preview/${name}`);
}

function parsePosition(text: string): LatLng {
  const [lat = NaN, lng = NaN] = text.split(',').map(Number);
  if (Number.isNaN(lat + lng)) throw new Error(`position must be "lat,lng", not "${text}".`);
  return { lat, lng };
}

/** For example `/?api=http://localhost:8000&position=41.39,2.17&permission=denied`. */
export const previewOptions = {
  apiUrl: readPreviewOption('api') ?? getDevelopmentApiUrl(location.hostname),
  position: parsePosition(
    readPreviewOption('position') ?? process.env.EXPO_PUBLIC_PREVIEW_POSITION ?? KONSTANZ,
  ),
  permission: (readPreviewOption('permission') ?? 'granted') as LocationPermission,
};
