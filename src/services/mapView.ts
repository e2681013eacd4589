import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';

import type { Bounds, LatLng } from '@/utils/geo';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera = ({ center: LatLng; zoom?: number } | { bounds: Bounds }) & {
  pitch?: number;
  bearing?: number;
  /** The part of the view that other elements cover. Defaults to no padding. */
  padding?: MapPadding;
  durationMs?: number;
  easing?: 'ease' | 'linear';
};

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** A MapLibre layer whose source is its overlay. Layer ids are unique across the map. */
export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/**
 * One GeoJSON source and the layers that draw it. `data` and `layers` are sent to the map only
 * when their identity changes, so callers memoise them.
 */
export interface MapOverlay {
  id: string;
  data: Feature | FeatureCollection;
  layers: OverlayLayer[];
  /** Enables `line-progress` and `line-gradient`. */
  lineMetrics?: boolean;
  onPress?: (feature: Feature) => void;
}

export interface MapViewport {
  center: LatLng;
  zoom: number;
  bounds: Bounds;
  isUserGesture: boolean;
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** Bundled PNG assets by the name that layers use in `icon-image`. */
  images: Record<string, number>;
  /** The map starts here, and moves whenever the identity of this object changes. */
  camera: MapCamera;
  /** Drawn in order: the last overlay is on top. */
  overlays: MapOverlay[];
  /** Called once the map is ready and after every camera move. */
  onViewportChange?: (viewport: MapViewport) => void;
  onGestureStart?: () => void;
  /** A press that hit no overlay with an `onPress` handler. */
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
}
