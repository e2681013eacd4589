import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type LayerProps,
  type MapRef,
  type PressEventWithFeatures,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import {
  Fragment,
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';

import { fromCoordinates, toCoordinates } from '@/utils/geo';

import {
  NO_PADDING,
  type MapCamera,
  type MapOverlay,
  type MapViewProps,
  type OverlayLayer,
} from './mapView';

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

/**
 * The event lists every feature in a 44 pt square, in no defined order, so among close pins its
 * first entry is arbitrary. The topmost feature at the pressed point takes precedence.
 */
async function findPressedFeature(
  map: MapRef,
  layers: OverlayLayer[],
  { point, features }: PressEventWithFeatures,
): Promise<Feature | undefined> {
  if (features.length <= 1) return features[0];
  for (const { id } of [...layers].reverse()) {
    const [feature] = await map.queryRenderedFeatures(point, { layers: [id] });
    if (feature) return feature;
  }
  return features[0];
}

interface OverlayProps extends MapOverlay {
  mapRef: RefObject<MapRef | null>;
}

const Overlay = memo(function Overlay({
  id,
  data,
  layers,
  lineMetrics,
  onPress,
  mapRef,
}: OverlayProps) {
  const serializedData = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource
      id={id}
      testID={`map-source-${id}`}
      data={serializedData}
      lineMetrics={lineMetrics}
      onPress={
        onPress &&
        (async (event) => {
          event.stopPropagation();
          const feature =
            mapRef.current && (await findPressedFeature(mapRef.current, layers, event.nativeEvent));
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
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  const isReady = styleLoadCount > 0;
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
    setStyleLoadCount((count) => count + 1);
    const viewState = await mapRef.current?.getViewState();
    if (viewState) reportViewport(viewState, false);
  }

  // Native layers stack in mount order, and Android restores them after a style change in hash
  // order. A new style or a new set of layers therefore remounts all overlays.
  const layerIds = overlays.flatMap(({ layers }) => layers.map(({ id }) => id));
  const overlaysKey = [styleLoadCount, ...layerIds].join();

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
      <Fragment key={overlaysKey}>
        {overlays.map((overlay) => (
          <Overlay key={overlay.id} {...overlay} mapRef={mapRef} />
        ))}
      </Fragment>
    </Map>
  );
}
