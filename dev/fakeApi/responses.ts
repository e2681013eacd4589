/** The fake API's fixed responses. The generated schema checks each one. */

import type { Schemas } from '@/api/client';
import type { paths } from '@/api/schema';
import type { SyncedRecord } from '@/sync/replica';

type Method = 'get' | 'post' | 'put' | 'delete';

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : null;
type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

/** A handler that returns null answers with status 204. */
type Handlers = {
  [Path in keyof paths]?: {
    [M in Method]?: (body: RequestBody<paths[Path][M]>) => ResponseBody<paths[Path][M]>;
  };
};

const startedAt = new Date().toISOString();
const position = { lat: 47.666, lng: 9.17 };
const price = { level: 'LOW', updatedAt: startedAt, isStale: false } as const;

const station: Omit<Schemas['NearbyFuelStation'], 'distanceM' | 'isCheapest'> = {
  ...position,
  id: 'station',
  name: 'Example station',
  operator: 'Example Fuel',
  street: 'Example Street 1',
  address: 'Example Street 1, Konstanz',
  benefitProgramme: true,
  openingHours: '24/7',
  openStatus: { state: 'OPEN', nextChangeAt: null },
  prices: [{ ...price, fuelType: 'E10', pricePerUnit: 1.699 }],
};

const pin: Schemas['FuelPin'] = { ...station, ...price, layer: 'fuel', price: 1.699 };

const user: Schemas['User'] = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'member@example.com',
  displayName: 'Demo Member',
  createdAt: startedAt,
};

const memberCard: Schemas['MemberCard'] = {
  userId: user.id,
  memberNumber: '0000 0001',
  holderName: user.displayName,
  validUntil: '2099-12-31',
  barcodeValue: '00000001',
  fetchedAt: startedAt,
};

const emptyList = { items: [], nextCursor: null, totalCount: 0, isTotalCountCapped: false };

/** A collection that accepts every upload and never has a change to pull. */
function createCollectionHandlers<Item extends SyncedRecord>(getKey: (item: Item) => string) {
  const toStoredVersion = (item: Item): Item | Schemas['Tombstone'] =>
    item.deleted ? { key: getKey(item), updatedAt: item.updatedAt, deleted: true } : item;
  return {
    get: () => ({
      items: [],
      nextCursor: 'end',
      hasMore: false,
      serverTime: new Date().toISOString(),
    }),
    put: ({ items }: { items: Item[] }) => ({
      results: items.map((item) => ({ item: toStoredVersion(item), error: null })),
    }),
  };
}

export const handlers: Handlers = {
  '/auth/code': { post: () => null },
  '/auth/verify': { post: () => ({ token: 'fake-token', user }) },
  '/auth/sign-out': { post: () => null },
  '/account': { get: () => user, delete: () => null },
  '/account/export': {
    get: () => ({
      exportedAt: startedAt,
      user,
      signedInAt: [],
      memberCard,
      favourites: [],
      routes: [],
    }),
  },
  '/member-card': { get: () => memberCard },
  '/favourites': createCollectionHandlers<Schemas['Favourite']>(
    ({ targetType, targetId }) => `${targetType}:${targetId}`,
  ),
  '/routes': createCollectionHandlers<Schemas['SavedRoute']>(({ id }) => `ROUTE:${id}`),
  '/feedback': { post: () => null },
  '/coverage': { get: () => ({ bounds: null, center: position, isDemo: true, attributions: [] }) },
  '/map/pins': { get: () => ({ pins: [pin], clusters: [], cheapest: pin }) },
  '/fuel': {
    get: () => ({
      ...emptyList,
      items: [{ ...station, distanceM: 500, isCheapest: true }],
      totalCount: 1,
    }),
  },
  '/fuel/operators': { get: () => emptyList },
  '/fuel/{id}': {
    get: () => ({ ...station, timeZone: 'Europe/Berlin', weeklyHours: null, attributions: [] }),
  },
  '/chargers': { get: () => emptyList },
  '/camping': { get: () => emptyList },
  '/club-sites': { get: () => emptyList },
  '/search': { get: () => emptyList },
};
