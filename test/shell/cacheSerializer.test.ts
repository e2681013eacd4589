import { MAX_CACHE_LENGTH, serializeBoundedCache } from '@/api/cacheSerializer';

function serializeStates(states) {
  const queries = states.map(({ kind = 'pins', ...state }, index) => ({
    queryKey: ['places', 'fuel', kind, index],
    state,
  }));
  return serializeBoundedCache({
    timestamp: 0,
    buster: '',
    clientState: { mutations: [], queries },
  });
}

const parseQueries = (text) => JSON.parse(text).clientState.queries;

test('the newest queries are kept when the cache exceeds its limit', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  const text = serializeStates([1, 3, 2].map((dataUpdatedAt) => ({ data, dataUpdatedAt })));

  expect(parseQueries(text).map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
});

test('newer pins do not displace an older list', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.3);
  const pins = [2, 3, 4].map((dataUpdatedAt) => ({ data, dataUpdatedAt }));

  const text = serializeStates([...pins, { kind: 'list', data, dataUpdatedAt: 1 }]);

  expect(parseQueries(text).map(({ queryKey }) => queryKey[2])).toContain('list');
});

test('one oversized query does not displace the others', () => {
  const text = serializeStates([
    { data: 'x'.repeat(MAX_CACHE_LENGTH), dataUpdatedAt: 2 },
    { data: 'small', dataUpdatedAt: 1 },
  ]);

  expect(parseQueries(text).map(({ state }) => state.data)).toEqual(['small']);
});

test("a full cache of 3-byte characters stays below Android's 2 MB row limit", () => {
  const states = Array.from({ length: 500 }, () => ({ data: '€'.repeat(5000), dataUpdatedAt: 1 }));

  expect(Buffer.byteLength(serializeStates(states))).toBeLessThan(1_600_000);
});

test('data survives a failed refetch, without the error', () => {
  const text = serializeStates([
    { data: 'cached', dataUpdatedAt: 1, status: 'error', error: new Error() },
  ]);

  expect(parseQueries(text)[0].state).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});
