import { useMemo } from 'react';
import uuid from 'react-native-uuid';

import type { Schemas } from '@/api/client';
import { findRecord } from '@/sync/replica';
import { truncateName } from '@/utils/text';

import { createSyncedCollection } from './syncedCollection';

export type SavedRoute = Schemas['SavedRoute'];

/** The server's key, by which a tombstone names its route. */
function getRouteKey({ id }: Pick<SavedRoute, 'id'>): string {
  return `ROUTE:${id}`;
}

export const savedRoutes = createSyncedCollection<SavedRoute>('savedRoutes', getRouteKey);

/** The newest route first. */
export function useSavedRoutes(): SavedRoute[] {
  const records = savedRoutes.useRecords();
  return useMemo(
    () =>
      [...records].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [records],
  );
}

/** Creates a route, or updates the one with `id`, which keeps its source. */
export function saveRoute({
  id = uuid.v4(),
  name,
  request,
}: Pick<SavedRoute, 'name' | 'request'> & { id?: string }): SavedRoute {
  const existing = findRecord(savedRoutes.getReplica(), getRouteKey({ id }));
  return savedRoutes.saveRecord({
    id,
    name: truncateName(name),
    request,
    createdAt: existing?.createdAt ?? new Date().toISOString(),
    source: existing?.source ?? 'APP',
    deleted: false,
  });
}

export function setRouteDeleted(route: SavedRoute, deleted: boolean): void {
  savedRoutes.saveRecord({ ...route, deleted });
}
