import { useMemo } from 'react';

import type { FillUp } from '@/api/bestValue';
import type { FuelType } from '@/api/fuel';
import type { VehicleProfile } from '@/services/routing';

import { useSettingsStore } from './settingsStore';
import { selectDefaultVehicle, useVehiclesStore } from './vehiclesStore';

/** Drivers fill up before the tank is empty. */
const FILLED_TANK_SHARE = 0.8;

const typicalCars: Record<FuelType, { tankCapacity: number; consumptionPer100: number }> = {
  E10: { tankCapacity: 50, consumptionPer100: 7 },
  E5: { tankCapacity: 50, consumptionPer100: 7 },
  DIESEL: { tankCapacity: 50, consumptionPer100: 6 },
  LPG: { tankCapacity: 50, consumptionPer100: 9 },
  CNG: { tankCapacity: 15, consumptionPer100: 4.5 },
};

function runsOn(profile: VehicleProfile | undefined, fuelType: FuelType): boolean {
  const isPetrol = (type: VehicleProfile['fuelType']) => type === 'E10' || type === 'E5';
  return profile?.fuelType === fuelType || (isPetrol(profile?.fuelType) && isPetrol(fuelType));
}

/** A fill-up of `fuelType`: that of `profile` if it runs on it, else a typical car's. */
export function estimateFillUp(profile: VehicleProfile | undefined, fuelType: FuelType): FillUp {
  const ownCar = runsOn(profile, fuelType) ? profile : undefined;
  const typicalCar = typicalCars[fuelType];
  const tankCapacity = ownCar?.tankCapacity ?? typicalCar.tankCapacity;
  return {
    fuelType,
    fillAmount: Math.ceil(tankCapacity * FILLED_TANK_SHARE),
    consumptionPer100: ownCar?.consumptionPer100 ?? typicalCar.consumptionPer100,
  };
}

/** A fill-up of the selected fuel, for the default vehicle. */
export function useFillUp(): FillUp {
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  const profile = useVehiclesStore((state) => selectDefaultVehicle(state)?.profile);
  return useMemo(() => estimateFillUp(profile, fuelType), [fuelType, profile]);
}
