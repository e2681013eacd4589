import { z } from 'zod';

import { i18n } from '@/i18n';
import type { VehicleProfile } from '@/services/routing';
import { isMotorised, type Vehicle } from '@/store/vehiclesStore';

import { createDecimalSchema, formatDecimalInput } from './decimalInput';
import { FUEL_TYPES, hasDimensions, VEHICLE_PLUG_TYPES, VEHICLE_TYPES } from './vehicleTypes';

export const MAX_NAME_LENGTH = 40;

const textSchema = z.object({
  name: z.string().trim(),
  type: z.enum(VEHICLE_TYPES),
  fuelType: z.enum(FUEL_TYPES),
  consumptionPer100: z.string(),
  heightM: z.string(),
  weightT: z.string(),
  tankCapacity: z.string(),
  batteryCapacityKwh: z.string(),
  maxChargingPowerKw: z.string(),
  plugType: z.enum(VEHICLE_PLUG_TYPES),
  isDefault: z.boolean(),
});

export const vehicleFormSchema = textSchema
  // The form hides the fields that do not apply to the type, so their text must not be validated.
  .transform((values) => ({
    ...values,
    ...(!isMotorised(values.type) && { consumptionPer100: '' }),
    ...((!isMotorised(values.type) || values.fuelType === 'ELECTRIC') && { tankCapacity: '' }),
    ...((!isMotorised(values.type) || values.fuelType !== 'ELECTRIC') && {
      batteryCapacityKwh: '',
      maxChargingPowerKw: '',
    }),
    ...(!hasDimensions(values.type) && { heightM: '', weightT: '' }),
  }))
  .pipe(
    textSchema.extend({
      consumptionPer100: createDecimalSchema(0.5, 100),
      heightM: createDecimalSchema(1, 5),
      weightT: createDecimalSchema(0.3, 44),
      tankCapacity: createDecimalSchema(3, 500),
      batteryCapacityKwh: createDecimalSchema(3, 300),
      maxChargingPowerKw: createDecimalSchema(2, 1000),
    }),
  );

export type VehicleFormInput = z.input<typeof vehicleFormSchema>;
export type VehicleFormOutput = z.output<typeof vehicleFormSchema>;

export function createFormInput(
  name: string,
  profile: VehicleProfile,
  isDefault: boolean,
): VehicleFormInput {
  return {
    name,
    isDefault,
    type: profile.type,
    fuelType: profile.fuelType ?? FUEL_TYPES[0],
    consumptionPer100: formatDecimalInput(profile.consumptionPer100),
    heightM: formatDecimalInput(profile.heightM),
    weightT: formatDecimalInput(profile.weightT),
    tankCapacity: formatDecimalInput(profile.tankCapacity),
    batteryCapacityKwh: formatDecimalInput(profile.batteryCapacityKwh),
    maxChargingPowerKw: formatDecimalInput(profile.maxChargingPowerKw),
    plugType: VEHICLE_PLUG_TYPES.find((plugType) => plugType === profile.plugType) ?? 'CCS',
  };
}

function createVehicleProfile(values: VehicleFormOutput): VehicleProfile {
  const { type, fuelType, consumptionPer100, heightM, weightT } = values;
  if (!isMotorised(type)) return { type };
  const { tankCapacity, batteryCapacityKwh, maxChargingPowerKw, plugType } = values;
  const storage =
    fuelType === 'ELECTRIC'
      ? { batteryCapacityKwh, maxChargingPowerKw, plugType }
      : { tankCapacity };
  return { type, fuelType, consumptionPer100, heightM, weightT, ...storage };
}

/** A vehicle without a name is named after its type. */
export function createVehicle(id: string, values: VehicleFormOutput): Vehicle {
  return {
    id,
    name: values.name || i18n.t(`vehicles:types.${values.type}`),
    profile: createVehicleProfile(values),
  };
}
