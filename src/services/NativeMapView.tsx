import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type LayerProps,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { Fragment, memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { fromCoordinates, toCoordinates } from '@/utils/geo';

import { NO_PADDING, type MapCamera, type MapOverlay, type MapViewProps } from './mapView';

function toViewState(camera: MapCamera) {
  const { pitch, bearing, padding = NO_PADDING } = camera;
  return 'bounds' in camera
    ? { bounds: camera.bounds, pitch: pitch ?? 0, bearing: bearing ?? 0, padding }
    : { center: toCoordinates(camera.center), zoom: camera.zoom, pitch, bearing, padding };
}

/** The native bridge distinguishes a missing key from an undefined value. */
function omitUndefined<T extends object>(object: T): T {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined)) as T;
}

const Overlay = memo(function Overlay({ id, data, layers, lineMetrics, onPress }: MapOverlay) {
  const serializedData = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource
      id={id}
      testID={`map-source-${id}`}
      data={serializedData}
      lineMetrics={lineMetrics}
      onPress={
        onPress &&
        ((event) => {
          event.stopPropagation();
          const [feature] = event.nativeEvent.features;
          if (feature) onPress(feature);
        })
      }
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
});

/** The MapLibre Native implementation of the map view. */
export function NativeMapView({
  mapStyle,
  images,
  camera,
  overlays,
  onViewportChange,
  onGestureStart,
  onPress,
  onLongPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => omitUndefined(toViewState(camera)));
  const [isReady, setIsReady] = useState(false);
  const serializedStyle = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => {
    if (!isReady) return;
    void cameraRef.current?.setStop({
      ...omitUndefined(toViewState(camera)),
      duration: camera.durationMs ?? 0,
      easing: camera.easing ?? 'ease',
    });
  }, [camera, isReady]);

  function reportViewport({ center, zoom, bounds }: ViewState, isUserGesture: boolean): void {
    onViewportChange?.({ center: fromCoordinates(center), zoom, bounds, isUserGesture });
  }

  async function handleStyleLoad(): Promise<void> {
    setIsReady(true);
    const viewState = await mapRef.current?.getViewState();
    if (viewState) reportViewport(viewState, false);
  }

  return (
    <Map
      ref={mapRef}
      testID="map"
      mapStyle={serializedStyle}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart?.()}
      onRegionDidChange={({ nativeEvent }) =>
        reportViewport(nativeEvent, nativeEvent.userInteraction)
      }
      onPress={({ nativeEvent }) => onPress?.(fromCoordinates(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromCoordinates(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} testID="map-camera" initialViewState={initialViewState} />
      <Images images={images} />
      {/* Native layers stack in mount order, so a change to the set of layers remounts all. */}
      <Fragment key={overlays.flatMap(({ layers }) => layers.map(({ id }) => id)).join()}>
        {overlays.map((overlay) => (
          <Overlay key={overlay.id} {...overlay} />
        ))}
      </Fragment>
    </Map>
  );
}
