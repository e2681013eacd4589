import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { Asset } from 'expo-asset';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import { NO_PADDING, type MapCamera, type MapOverlay } from '@/services/mapView';
import { toCoordinates } from '@/utils/geo';

export function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  const { pitch, bearing, padding = NO_PADDING } = camera;
  if ('bounds' in camera) {
    // fitBounds adds its padding to the map's own.
    map.setPadding(NO_PADDING);
    map.fitBounds(camera.bounds, {
      padding,
      pitch: pitch ?? 0,
      bearing: bearing ?? 0,
      duration,
      linear: true,
      maxZoom: 17,
    });
    return;
  }
  map.easeTo({
    center: toCoordinates(camera.center),
    zoom: camera.zoom ?? map.getZoom(),
    pitch: pitch ?? map.getPitch(),
    bearing: bearing ?? map.getBearing(),
    padding,
    duration,
    ...(camera.easing === 'linear' && { easing: (progress: number) => progress }),
  });
}

export async function loadImages(
  assetIds: Record<string, number>,
): Promise<Map<string, HTMLImageElement>> {
  const entries = Object.entries(assetIds).map(async ([name, assetId]) => {
    const image = new Image();
    image.src = Asset.fromModule(assetId).uri;
    await image.decode();
    return [name, image] as const;
  });
  return new Map(await Promise.all(entries));
}

/** Changes the map's overlays from `previous` to `next`, sending only what changed identity. */
export function updateOverlays(map: MapLibreMap, previous: MapOverlay[], next: MapOverlay[]): void {
  const haveLayersChanged =
    previous.length !== next.length ||
    next.some(({ layers }, index) => layers !== previous[index]?.layers);

  if (haveLayersChanged) {
    previous.flatMap(({ layers }) => layers).forEach(({ id }) => map.removeLayer(id));
  }
  for (const { id } of previous) {
    if (!next.some((overlay) => overlay.id === id)) map.removeSource(id);
  }
  for (const { id, data, layers, lineMetrics = false } of next) {
    const previousOverlay = previous.find((overlay) => overlay.id === id);
    if (!previousOverlay) map.addSource(id, { type: 'geojson', data, lineMetrics });
    else if (previousOverlay.data !== data) void map.getSource<GeoJSONSource>(id)?.setData(data);
    if (haveLayersChanged) {
      layers.forEach((layer) => map.addLayer({ ...layer, source: id } as LayerSpecification));
    }
  }
}
