import { z } from 'zod';

import { i18n } from '@/i18n';
import type { VehicleProfile } from '@/services/routing';
import { isMotorised, type Vehicle } from '@/store/vehiclesStore';

import { createDecimalSchema, formatDecimalInput } from './decimalInput';
import { FUEL_TYPES, hasDimensions, VEHICLE_TYPES } from './vehicleTypes';

export const MAX_NAME_LENGTH = 40;

const textSchema = z.object({
  name: z.string().trim(),
  type: z.enum(VEHICLE_TYPES),
  fuelType: z.enum(FUEL_TYPES),
  consumptionPer100: z.string(),
  heightM: z.string(),
  weightT: z.string(),
  isDefault: z.boolean(),
});

export const vehicleFormSchema = textSchema
  // The form hides the fields that do not apply to the type, so their text must not be validated.
  .transform((values) => ({
    ...values,
    ...(!isMotorised(values.type) && { consumptionPer100: '' }),
    ...(!hasDimensions(values.type) && { heightM: '', weightT: '' }),
  }))
  .pipe(
    textSchema.extend({
      consumptionPer100: createDecimalSchema(0.5, 100),
      heightM: createDecimalSchema(1, 5),
      weightT: createDecimalSchema(0.3, 44),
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
  };
}

/** A vehicle without a name is named after its type. */
export function createVehicle(id: string, values: VehicleFormOutput): Vehicle {
  const { name, type, fuelType, consumptionPer100, heightM, weightT } = values;
  return {
    id,
    name: name || i18n.t(`vehicles:types.${type}`),
    profile: isMotorised(type) ? { type, fuelType, consumptionPer100, heightM, weightT } : { type },
  };
}
