import {
  buildAreaPath,
  buildLinePath,
  createPriceScale,
  findSpanIndex,
  getPriceSpans,
} from '@/components/priceHistory/chartGeometry';

const getTime = (hour) => `2027-01-12T${String(hour).padStart(2, '0')}:00:00Z`;

/** Spans of a ten-hour period, from `[hour, price]` pairs. */
const createSpans = (...steps) =>
  getPriceSpans({
    startsAt: getTime(0),
    endsAt: getTime(10),
    steps: steps.map(([hour, price]) => ({ startsAt: getTime(hour), price })),
  });

test('a price holds until the next change', () => {
  const path = buildLinePath(createSpans([0, 1], [4, 2]), 100, (price) => price);

  expect(path).toBe('M0.0 1.0H40.0L40.0 2.0H100.0');
});

test('the line and its area break while the fuel is not on sale', () => {
  const path = buildLinePath(createSpans([0, 1], [4, null], [6, 2]), 100, (price) => price);

  expect(buildAreaPath(path, 9)).toBe('M0.0 1.0H40.0V9H0.0ZM60.0 2.0H100.0V9H60.0Z');
});

test.each([
  [-0.1, 0],
  [0.39, 0],
  [0.4, 1],
  [1.2, 1],
])('the cursor at fraction %d selects span %d', (fraction, expectedIndex) => {
  expect(findSpanIndex(createSpans([2, 1], [4, 2]), fraction)).toBe(expectedIndex);
});

test('a flat price is drawn at half height', () => {
  expect(createPriceScale({ minimum: 1.7, maximum: 1.7 }, 0, 100)(1.7)).toBe(50);
});
