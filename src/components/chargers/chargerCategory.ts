import EvCharger from 'lucide-react-native/icons/ev-charger';

import {
  chargerSource,
  type ChargerFilters,
  type ChargerPin,
  type ChargeStation,
  type ChargeStationDetail,
} from '@/api/chargers';
import type { ActiveFilter, PinStyle, PlaceCategory } from '@/components/places/types';
import { i18n } from '@/i18n';
import { chargerFilterStore } from '@/store/chargerFilterStore';
import { toggleValue } from '@/utils/arrays';
import type { Formatters } from '@/utils/formatters';

import { getAvailabilityState } from './availability';
import { ChargerDetails, ChargerPreview } from './ChargerDetails';
import { ChargerFilterFields } from './ChargerFilterFields';
import { ChargerQuickFilters } from './ChargerQuickFilters';
import { ChargerRow } from './ChargerRow';

/** Added to a pin's rank, so that a station with no free point loses collisions against others. */
const UNAVAILABLE_RANK = 10_000;

function getPinStyle(pin: ChargerPin, { formatNumber }: Formatters, now: number): PinStyle {
  const state = getAvailabilityState(pin, now);
  const isUnavailable = state === 'occupied' || state === 'outOfOrder';
  const color = isUnavailable ? 'secondary' : 'charger';
  const rank = (isUnavailable ? UNAVAILABLE_RANK : 0) - (pin.maxPowerKw ?? 0);
  if (pin.maxPowerKw === null) return { image: 'marker-charger', color, rank };
  return {
    image: isUnavailable ? 'pill-charger-muted' : 'pill-charger',
    label: i18n.t('chargers:power', {
      power: formatNumber(pin.maxPowerKw, pin.maxPowerKw < 10 ? 1 : 0),
    }),
    color,
    rank,
  };
}

function getActiveFilters(filters: ChargerFilters): ActiveFilter<ChargerFilters>[] {
  const { minPowerKw, plugTypes, paymentMethods, operators } = filters;
  const powerLabel = i18n.t('chargers:filters.fromPower', { power: minPowerKw });
  return [
    ...(minPowerKw > 0 ? [{ label: powerLabel, removal: { minPowerKw: 0 } }] : []),
    ...plugTypes.map((plugType) => ({
      label: i18n.t(`chargers:plugs.${plugType}`),
      removal: { plugTypes: toggleValue(plugTypes, plugType) },
    })),
    ...paymentMethods.map((method) => ({
      label: i18n.t(`chargers:payments.${method}`),
      removal: { paymentMethods: toggleValue(paymentMethods, method) },
    })),
    ...operators.map((operator) => ({
      label: operator.name,
      removal: { operators: toggleValue(operators, operator) },
    })),
  ];
}

export const chargerCategory: PlaceCategory<
  ChargerFilters,
  ChargeStation,
  ChargeStationDetail,
  ChargerPin
> = {
  ...chargerSource,
  ...chargerFilterStore,
  targetType: 'CHARGER',
  icon: EvCharger,
  color: 'charger',
  markerImage: 'marker-charger',
  radiusOptionsKm: [10, 25, 50, 100],
  defaultRadiusKm: 25,
  getTexts: () => ({ name: i18n.t('chargers:name'), emptyTitle: i18n.t('chargers:emptyTitle') }),
  getPlaceName: (place) =>
    ('title' in place ? place.title : place.name) ?? i18n.t('chargers:station'),
  getAddress: ({ address }) => address,
  getActiveFilters,
  getPinStyle,
  FilterFields: ChargerFilterFields,
  QuickFilters: ChargerQuickFilters,
  Row: ChargerRow,
  Details: ChargerDetails,
  Preview: ChargerPreview,
};
