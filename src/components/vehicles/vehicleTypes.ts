import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Caravan from 'lucide-react-native/icons/caravan';
import Footprints from 'lucide-react-native/icons/footprints';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Van from 'lucide-react-native/icons/van';

import { i18n } from '@/i18n';
import type { VehicleProfile, VehicleType } from '@/services/routing';
import type { Formatters } from '@/utils/formatters';

import { formatHeight, formatMeasure, formatWeight, getConsumptionUnit } from './vehicleUnits';

export const vehicleIcons: Record<VehicleType, LucideIcon> = {
  CAR: Car,
  TRAILER: Caravan,
  MOTORHOME: Van,
  MOTORCYCLE: Motorbike,
  BICYCLE: Bike,
  PEDESTRIAN: Footprints,
};

export const VEHICLE_TYPES = Object.keys(vehicleIcons) as VehicleType[];
export const FUEL_TYPES = ['E10', 'E5', 'DIESEL', 'CNG', 'LPG', 'ELECTRIC'] as const;
export const VEHICLE_PLUG_TYPES = ['CCS', 'TYPE_2', 'CHADEMO', 'TESLA', 'TYPE_1'] as const;

export function hasDimensions(type: VehicleType): boolean {
  return type === 'TRAILER' || type === 'MOTORHOME';
}

export function getFuelName(fuelType: (typeof FUEL_TYPES)[number]): string {
  return fuelType === 'ELECTRIC' ? i18n.t('vehicles:electric') : i18n.t(`fuel:types.${fuelType}`);
}

/** "Diesel · 9.5 l/100 km · 2.9 m · 3.5 t", without the values that are not set. */
export function describeProfile(
  { fuelType, consumptionPer100, heightM, weightT }: VehicleProfile,
  formatters: Formatters,
): string {
  const consumptionUnit = getConsumptionUnit(fuelType, formatters.units);
  return [
    fuelType && getFuelName(fuelType),
    consumptionPer100 && formatMeasure(consumptionPer100, consumptionUnit, formatters),
    heightM && formatHeight(heightM, formatters),
    weightT && formatWeight(weightT, formatters),
  ]
    .filter(Boolean)
    .join(' · ');
}
