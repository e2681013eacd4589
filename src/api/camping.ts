import { api, readData, type Schemas } from './client';
import type { PlaceSource } from './places';

export type CampsiteKind = Schemas['CampsiteKind'];
export type Facility = Schemas['Facility'];
export type Campsite = Schemas['CampsiteListItem'];
export type CampsiteDetail = Schemas['CampsiteDetail'];
export type CampsitePin = Schemas['CampsitePin'];

export interface CampingFilters {
  kind: CampsiteKind | null;
  /** An unrated site fails any minimum. */
  minRating: number | null;
  /** A site must have all of them. */
  facilities: Facility[];
}

interface FilterQuery {
  kind: CampsiteKind[];
  minRating?: number;
  facility: Facility[];
}

function getFilterQuery({ kind, minRating, facilities }: CampingFilters): FilterQuery {
  return { kind: kind ? [kind] : [], minRating: minRating ?? undefined, facility: facilities };
}

export const campingSource: PlaceSource<CampingFilters, Campsite, CampsiteDetail> = {
  layer: 'camping',
  fetchPage: (pageQuery, filters, signal) => {
    const query = { ...pageQuery, ...getFilterQuery(filters) };
    return readData(api.GET('/camping', { params: { query }, signal }));
  },
  fetchDetail: (id, signal) =>
    readData(api.GET('/camping/{id}', { params: { path: { id } }, signal })),
  getPinQuery: getFilterQuery,
};
