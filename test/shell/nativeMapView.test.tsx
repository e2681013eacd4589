import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';

import { mapImages } from '@/components/map/mapImages';
import { createPinLayers } from '@/components/places/pinLayers';
import { palettes } from '@/theme';
import { createFeatureCollection, createPointFeature } from '@/utils/geo';

const VIEW_STATE = { center: [9, 47], zoom: 12, bounds: [8, 46, 10, 48], bearing: 0, pitch: 0 };

// MapLibre ships no mocks, so its native modules are replaced before it loads.
const nativeModule = {
  onLog: () => ({ remove() {} }),
  setStop: jest.fn(async () => {}),
  getViewState: async () => VIEW_STATE,
  queryRenderedFeaturesWithPoint: async (_tag, _point, [layerId]) =>
    layerId === 'place-pins' ? [feature] : [neighbour],
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'pin.png', scale: 1 });
const { NativeMapView } = require('@/services/NativeMapView');

const feature = createPointFeature({ lat: 47, lng: 9 }, { id: 'pin' });
const neighbour = createPointFeature({ lat: 47.001, lng: 9 }, { id: 'neighbour' });

function renderMap() {
  const overlay = {
    id: 'places',
    data: createFeatureCollection([feature]),
    layers: createPinLayers({ scheme: 'light', colors: palettes.light }),
    onPress: jest.fn(),
  };
  const props = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    images: mapImages,
    camera: { center: { lat: 47, lng: 9 }, zoom: 12 },
    overlays: [overlay],
    onViewportChange: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return {
    ...props,
    overlay,
    update: (changes) => screen.rerender(<NativeMapView {...props} {...changes} />),
  };
}

const loadStyle = () => act(() => screen.getByTestId('map').props.onDidFinishLoadingStyle());

test('an overlay becomes a native source with its layers', () => {
  const { overlay } = renderMap();

  expect(JSON.parse(screen.getByTestId('map-source-places').props.data)).toEqual(overlay.data);
  expect(screen.getByTestId('mlrn-symbol-layer').props).toMatchObject({
    id: 'place-pins',
    source: 'places',
  });
});

test('unchanged data is not serialised again', () => {
  const { overlay, update } = renderMap();
  overlay.data.toJSON = jest.fn();

  update({ overlays: [{ ...overlay, onPress: jest.fn() }] });

  expect(overlay.data.toJSON).not.toHaveBeenCalled();
});

test('the first viewport is reported once the style has loaded', async () => {
  const { onViewportChange } = renderMap();

  await loadStyle();

  expect(onViewportChange).toHaveBeenCalledWith({
    center: { lat: 47, lng: 9 },
    zoom: 12,
    bounds: VIEW_STATE.bounds,
    isUserGesture: false,
  });
});

test('a pan is reported as a user gesture', () => {
  const { onViewportChange } = renderMap();

  fireEvent(screen.getByTestId('map'), 'regionDidChange', {
    nativeEvent: { ...VIEW_STATE, userInteraction: true },
  });

  expect(onViewportChange).toHaveBeenCalledWith(expect.objectContaining({ isUserGesture: true }));
});

test('a new camera moves the native camera', async () => {
  const { update } = renderMap();
  await loadStyle();

  update({ camera: { bounds: [1, 2, 3, 4], durationMs: 400 } });

  expect(nativeModule.setStop).toHaveBeenLastCalledWith(
    1,
    expect.objectContaining({ bounds: [1, 2, 3, 4], duration: 400 }),
  );
});

test('a feature press reaches its overlay and not the map', async () => {
  const { overlay } = renderMap();
  const event = { nativeEvent: { features: [feature] }, stopPropagation: jest.fn() };

  await screen.getByTestId('map-source-places').props.onPress(event);

  expect(overlay.onPress).toHaveBeenCalledWith(feature);
  expect(event.stopPropagation).toHaveBeenCalled();
});

test('among close features, the topmost one at the pressed point is reported', async () => {
  const { overlay } = renderMap();
  const nativeEvent = { point: [100, 200], features: [neighbour, feature] };

  await screen
    .getByTestId('map-source-places')
    .props.onPress({ nativeEvent, stopPropagation() {} });

  expect(overlay.onPress.mock.calls).toEqual([[feature]]);
});

test('a loaded style remounts the overlays, which restores their order', async () => {
  renderMap();
  await loadStyle();
  const previousSource = screen.getByTestId('map-source-places');

  await loadStyle();

  expect(previousSource).not.toBeOnTheScreen();
  expect(screen.getByTestId('map-source-places')).toBeOnTheScreen();
});

test('a long press reports its position', () => {
  const { onLongPress } = renderMap();

  fireEvent(screen.getByTestId('map'), 'longPress', { nativeEvent: { lngLat: [9.5, 47.5] } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 47.5, lng: 9.5 });
});
