import fc from 'fast-check';

import { getMapArea } from '@/utils/mapArea';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('an area contains its viewport and has valid coordinates', () => {
  fc.assert(
    fc.property(
      between(-170, 170),
      between(-80, 80),
      between(1e-4, 10),
      between(0, 22),
      (lng, lat, span, zoom) => {
        const [west, south, east, north] = getMapArea({
          bounds: [lng, lat, lng + span, lat + span],
          zoom,
        }).bounds;

        expect(west >= -180 && west <= lng + 1e-9 && east >= lng + span - 1e-9 && east <= 180).toBe(
          true,
        );
        expect(
          south >= -90 && south <= lat + 1e-9 && north >= lat + span - 1e-9 && north <= 90,
        ).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('a small pan keeps the area', () => {
  const area = getMapArea({ bounds: [9.15, 47.62, 9.2, 47.7], zoom: 12.2 });

  expect(getMapArea({ bounds: [9.151, 47.621, 9.201, 47.701], zoom: 12.4 })).toEqual(area);
});

test('a viewport across the antimeridian covers all longitudes', () => {
  const [west, , east] = getMapArea({ bounds: [170, 0, 190, 10], zoom: 4 }).bounds;

  expect([west, east]).toEqual([-180, 180]);
});
