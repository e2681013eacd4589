import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import type { MapOverlay, MapViewProps } from '@/services/mapView';
import type { Bounds, LatLng } from '@/utils/geo';

import { loadImages, moveCamera, updateOverlays } from './previewMapUpdates';

const HIT_RADIUS = 8;
const LONG_PRESS_MS = 500;

setWorkerUrl('/maplibre-gl-worker.mjs');

const mountedMaps = new Set<MapLibreMap>();

/** The map of the topmost screen. */
export function getVisibleMap(): MapLibreMap | undefined {
  return [...mountedMaps].findLast(
    (map) =>
      map.getContainer().checkVisibility() && !map.getContainer().closest('[aria-hidden=true]'),
  );
}

function toLatLng({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}

/** The maplibre-gl implementation of the map view. A right click also counts as a long press. */
export function PreviewMap(props: MapViewProps): ReactNode {
  const { mapStyle, images, camera, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const drawnOverlays = useRef<MapOverlay[] | null>(null);
  const hasMovedCamera = useRef(false);
  const [, setStyleLoadCount] = useState(0);

  const handleMoveEnd = useEffectEvent((map: MapLibreMap, isUserGesture: boolean) => {
    if (map.getContainer().clientWidth === 0) return;
    props.onViewportChange?.({
      center: toLatLng(map.getCenter()),
      zoom: map.getZoom(),
      bounds: map.getBounds().toArray().flat() as Bounds,
      isUserGesture,
    });
  });
  const handleGestureStart = useEffectEvent(() => props.onGestureStart?.());
  const handleLongPress = useEffectEvent((event: MapMouseEvent) =>
    props.onLongPress?.(toLatLng(event.lngLat)),
  );
  const handleClick = useEffectEvent(({ target: map, point: { x, y }, lngLat }: MapMouseEvent) => {
    for (const { layers, onPress } of (drawnOverlays.current ?? []).toReversed()) {
      if (!onPress) continue;
      const [feature] = map.queryRenderedFeatures(
        [
          [x - HIT_RADIUS, y - HIT_RADIUS],
          [x + HIT_RADIUS, y + HIT_RADIUS],
        ],
        { layers: layers.map(({ id }) => id) },
      );
      if (feature) return onPress(feature);
    }
    props.onPress?.(toLatLng(lngLat));
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MapLibreMap({ container: containerRef.current, attributionControl: false });
    let pressStartTime = 0;
    map.on('movestart', (event) => event.originalEvent && handleGestureStart());
    map.on('moveend', (event) => handleMoveEnd(map, event.originalEvent !== undefined));
    map.on('mousedown', (event) => (pressStartTime = event.originalEvent.timeStamp));
    map.on('click', (event) => {
      const isLongPress = event.originalEvent.timeStamp - pressStartTime > LONG_PRESS_MS;
      if (isLongPress) handleLongPress(event);
      else handleClick(event);
    });
    map.on('contextmenu', (event) => handleLongPress(event));
    // Failed tiles are expected offline and must not open the development error overlay.
    map.on('error', ({ error }) => console.warn(error.message));
    mapRef.current = map;
    mountedMaps.add(map);
    return () => {
      mountedMaps.delete(map);
      hasMovedCamera.current = false;
      map.remove();
    };
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    if (!map) return;
    let isCurrent = true;
    void loadImages(images).then(async (loadedImages) => {
      if (!isCurrent) return;
      // A new style discards all sources, layers and images.
      drawnOverlays.current = null;
      await map.setStyle(mapStyle, { diff: false }).once('style.load');
      if (!isCurrent) return;
      loadedImages.forEach((image, name) => map.addImage(name, image));
      drawnOverlays.current = [];
      setStyleLoadCount((count) => count + 1);
    });
    return () => {
      isCurrent = false;
    };
  }, [mapStyle, images]);

  useEffect(() => {
    if (!mapRef.current) return;
    moveCamera(mapRef.current, camera, hasMovedCamera.current ? (camera.durationMs ?? 0) : 0);
    hasMovedCamera.current = true;
  }, [camera]);

  useEffect(() => {
    if (!mapRef.current || !drawnOverlays.current) return;
    updateOverlays(mapRef.current, drawnOverlays.current, overlays);
    drawnOverlays.current = overlays;
  });

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    />
  );
}
