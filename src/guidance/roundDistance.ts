import { METERS_PER_FOOT, METERS_PER_MILE, type UnitSystem } from '@/utils/formatters';

export interface SpokenDistance {
  value: number;
  unit: 'metres' | 'kilometres' | 'feet' | 'miles';
}

function roundToMultiple(value: number, multiple: number): number {
  return Math.max(multiple, Math.round(value / multiple) * multiple);
}

/** Rounds `distanceM` to a figure that is quick to say: 80 metres, 350 metres, 1.5 kilometres. */
export function roundSpokenDistance(distanceM: number, units: UnitSystem): SpokenDistance {
  const isMetric = units === 'metric';
  const shortValue = isMetric ? distanceM : distanceM / METERS_PER_FOOT;
  if (shortValue < 950) {
    const multiple = shortValue < 100 ? 10 : shortValue < 500 ? 50 : 100;
    return { value: roundToMultiple(shortValue, multiple), unit: isMetric ? 'metres' : 'feet' };
  }
  const longValue = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
  const tenths = roundToMultiple(longValue * 10, longValue < 0.95 ? 1 : longValue < 3 ? 5 : 10);
  return { value: tenths / 10, unit: isMetric ? 'kilometres' : 'miles' };
}
