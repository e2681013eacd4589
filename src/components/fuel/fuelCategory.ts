import Fuel from 'lucide-react-native/icons/fuel';

import {
  fuelSource,
  type FuelFilters,
  type FuelPin,
  type FuelStation,
  type FuelStationDetail,
} from '@/api/fuel';
import type { ActiveFilter, PinStyle, PlaceCategory } from '@/components/places/types';
import { i18n } from '@/i18n';
import { fuelFilterStore } from '@/store/fuelFilterStore';
import type { Formatters } from '@/utils/formatters';

import { CheapestCard } from './CheapestCard';
import { FuelDetails, FuelPreview } from './FuelDetails';
import { FuelFilterFields, FuelQuickFilters } from './FuelFilterFields';
import { FuelRow } from './FuelRow';
import { getPinPrice, getPriceColor, isPriceStale } from './priceStyle';
import { getStationName } from './stationName';

const levelImages = { LOW: 'pill-low', MID: 'pill-mid', HIGH: 'pill-high' } as const;

/** Added to a pin's price, so that current prices win collisions against all others. */
const STALE_RANK = 100;
const NO_PRICE_RANK = 200;

function getPinStyle(pin: FuelPin, { formatPumpPrice }: Formatters, now: number): PinStyle {
  const price = getPinPrice(pin);
  if (!price) return { image: 'marker-fuel', color: 'secondary', rank: NO_PRICE_RANK };
  const isStale = isPriceStale(price, now);
  return {
    image: isStale ? 'pill-muted' : levelImages[price.level],
    label: formatPumpPrice(price.pricePerUnit),
    color: getPriceColor(price, now),
    rank: price.pricePerUnit + (isStale ? STALE_RANK : 0),
  };
}

function getActiveFilters({
  openNow,
  benefitOnly,
  operators,
}: FuelFilters): ActiveFilter<FuelFilters>[] {
  return [
    ...(openNow ? [{ label: i18n.t('fuel:filters.openNow'), removal: { openNow: false } }] : []),
    ...(benefitOnly ? [{ label: i18n.t('fuel:benefit'), removal: { benefitOnly: false } }] : []),
    ...operators.map((operator) => ({
      label: operator.name,
      removal: { operators: operators.filter((other) => other !== operator) },
    })),
  ];
}

export const fuelCategory: PlaceCategory<FuelFilters, FuelStation, FuelStationDetail, FuelPin> = {
  ...fuelSource,
  ...fuelFilterStore,
  targetType: 'FUEL',
  icon: Fuel,
  color: 'tint',
  markerImage: 'marker-fuel',
  radiusOptionsKm: [5, 10, 25, 50],
  defaultRadiusKm: 10,
  getTexts: () => ({ name: i18n.t('fuel:name'), emptyTitle: i18n.t('fuel:emptyTitle') }),
  getEmptyHint: ({ sort, fuelType }) =>
    sort === 'price' ? i18n.t('fuel:emptyHint', { fuel: i18n.t(`fuel:types.${fuelType}`) }) : null,
  getPlaceName: getStationName,
  getAddress: ({ address }) => address,
  getActiveFilters,
  getPinStyle,
  FilterFields: FuelFilterFields,
  QuickFilters: FuelQuickFilters,
  Row: FuelRow,
  MapSummary: CheapestCard,
  Details: FuelDetails,
  Preview: FuelPreview,
};
