import type { FuelPin, FuelPrice } from '@/api/fuel';
import type { ColorName } from '@/theme';

const MAX_FRESH_AGE_MS = 24 * 3_600_000;

const levelColors = { LOW: 'priceLow', MID: 'priceMid', HIGH: 'priceHigh' } as const;

export type DisplayedPrice = Omit<FuelPrice, 'fuelType'>;

/** The server's flag is true at the time of the response; a cached price keeps ageing. */
export function isPriceStale(
  { isStale, updatedAt }: Pick<FuelPrice, 'isStale' | 'updatedAt'>,
  now: number,
): boolean {
  return isStale || now - Date.parse(updatedAt) > MAX_FRESH_AGE_MS;
}

export function getPriceColor(price: DisplayedPrice, now: number): ColorName {
  return isPriceStale(price, now) ? 'secondary' : levelColors[price.level];
}

export function getPinPrice({ price, level, updatedAt, isStale }: FuelPin): DisplayedPrice | null {
  return price !== null && level && updatedAt
    ? { pricePerUnit: price, level, updatedAt, isStale }
    : null;
}
