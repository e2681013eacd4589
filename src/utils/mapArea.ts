import type { Bounds } from './geo';

const MAX_ZOOM = 22;

/** A viewport rounded outwards to a grid, so that nearby viewports share one request. */
export interface MapArea {
  bounds: Bounds;
  zoom: number;
}

export function getMapArea(viewport: { bounds: Bounds; zoom: number }): MapArea {
  const zoom = Math.min(MAX_ZOOM, Math.max(0, Math.floor(viewport.zoom)));
  // A quarter of a 512 pt tile at this zoom.
  const cellSize = 90 / 2 ** zoom;
  const roundDown = (degrees: number) => Math.floor(degrees / cellSize) * cellSize;
  const roundUp = (degrees: number) => Math.ceil(degrees / cellSize) * cellSize;

  const [west, south, east, north] = viewport.bounds;
  const crossesAntimeridian = west > east || west < -180 || east > 180;
  return {
    zoom,
    bounds: [
      crossesAntimeridian ? -180 : roundDown(west),
      Math.max(-90, roundDown(south)),
      crossesAntimeridian ? 180 : roundUp(east),
      Math.min(90, roundUp(north)),
    ],
  };
}

export function isSameArea(first: MapArea | null, second: MapArea): boolean {
  return first?.zoom === second.zoom && first.bounds.join() === second.bounds.join();
}
