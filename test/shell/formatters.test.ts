import { createInstance } from 'i18next';

import { resources } from '@/i18n/resources';
import { createFormatters } from '@/utils/formatters';

const i18n = createInstance({ resources, defaultNS: 'common', initAsync: false });
void i18n.init();

const english = createFormatters('en-GB', 'metric', i18n.getFixedT('en'));
const german = createFormatters('de-DE', 'metric', i18n.getFixedT('de'));
const imperial = createFormatters('en-US', 'imperial', i18n.getFixedT('en'));
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [0, '0 m', '0 ft'],
  [274, '270 m', '900 ft'],
  [996, '1.0 km', '0.6 mi'],
  [9960, '10 km', '6.2 mi'],
  [1_250_000, '1,250 km', '777 mi'],
])('%i m is %s or %s', (distanceM, expectedMetric, expectedImperial) => {
  expect(normalizeSpaces(english.formatDistance(distanceM))).toBe(expectedMetric);
  expect(normalizeSpaces(imperial.formatDistance(distanceM))).toBe(expectedImperial);
});

test('speeds follow the unit system', () => {
  expect(imperial.getSpeedQuantity(113)).toEqual({ value: '70', unit: 'mph' });
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [7500, '2 h 5 min'],
])('%i s is %s', (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

test('a pump price raises its third decimal, in the notation of the locale', () => {
  expect([english.formatPumpPrice(1.759), german.formatPumpPrice(1.7)]).toEqual(['1.75⁹', '1,70⁰']);
});

test.each([
  [-5, 'gerade eben'],
  [59, 'vor 59 Min.'],
  [23 * 60 + 59, 'vor 23 Std.'],
  [48 * 60, 'vor 2 Tagen'],
])('an age of %i min is "%s"', (minutes, expected) => {
  expect(german.formatAge(0, minutes * 60_000)).toBe(expected);
});

test('a wall-clock time follows the locale', () => {
  expect(
    [german, imperial].map(({ formatClockTime }) => normalizeSpaces(formatClockTime('18:30'))),
  ).toEqual(['18:30', '6:30 PM']);
});
