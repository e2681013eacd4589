import { api, readData, type Schemas } from './client';
import type { PlaceSource } from './places';

export type ClubSiteKind = Schemas['ClubSiteKind'];
export type ClubSite = Schemas['ClubSiteListItem'];
export type ClubSiteDetail = Schemas['ClubSiteDetail'];
export type ClubSitePin = Schemas['ClubSitePin'];

export interface ClubSiteFilters {
  /** Empty selects every kind. */
  kinds: ClubSiteKind[];
}

export const clubSiteSource: PlaceSource<ClubSiteFilters, ClubSite, ClubSiteDetail> = {
  layer: 'clubSites',
  fetchPage: (pageQuery, { kinds }, signal) =>
    readData(api.GET('/club-sites', { params: { query: { ...pageQuery, kind: kinds } }, signal })),
  fetchDetail: (id, signal) =>
    readData(api.GET('/club-sites/{id}', { params: { path: { id } }, signal })),
  getPinQuery: ({ kinds }) => ({ kind: kinds }),
};
