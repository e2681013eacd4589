import { z } from 'zod';

import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';
import type { VehicleProfile } from '@/services/routing';
import { isMotorised } from '@/store/vehiclesStore';
import { METERS_PER_FOOT } from '@/utils/formatters';

import { formatDecimalInput, getRangeError, parseDecimal } from './decimalInput';
import { FUEL_TYPES, hasDimensions, VEHICLE_PLUG_TYPES, VEHICLE_TYPES } from './vehicleTypes';
import {
  createUnit,
  getConsumptionUnit,
  getTankUnit,
  getWeightUnit,
  INCHES_PER_FOOT,
  METERS_PER_INCH,
  splitFeetAndInches,
  type Unit,
} from './vehicleUnits';

export const MAX_NAME_LENGTH = 40;
const STORED_FRACTION_DIGITS = 4;
const MAX_INCHES = INCHES_PER_FOOT - 0.1;
const FEET_RANGE = { min: 4, max: 15 };

/** Numbers are the typed text, in the driver's units. */
const inputSchema = z.object({
  name: z.string().trim(),
  type: z.enum(VEHICLE_TYPES),
  fuelType: z.enum(FUEL_TYPES),
  consumption: z.string(),
  height: z.string(),
  heightInches: z.string(),
  weight: z.string(),
  tankCapacity: z.string(),
  batteryCapacityKwh: z.string(),
  maxChargingPowerKw: z.string(),
  plugType: z.enum(VEHICLE_PLUG_TYPES),
  isDefault: z.boolean(),
});

export type VehicleFormInput = z.input<typeof inputSchema>;
type NumberField = Exclude<
  keyof VehicleFormInput,
  'name' | 'type' | 'fuelType' | 'plugType' | 'isDefault'
>;

/** Converts a field to metric, or reports its range. `min` and `max` are metric too. */
type FieldReader = (field: NumberField, unit: Unit, min: number, max: number) => number | null;

function roundForStorage(value: number): number {
  return Number(value.toFixed(STORED_FRACTION_DIGITS));
}

function createFieldReader(input: VehicleFormInput, context: z.RefinementCtx): FieldReader {
  return (field, unit, min, max) => {
    const value = parseDecimal(input[field]);
    if (value === null) return null;
    // The range is rounded inwards, so that each value it names is accepted.
    const scale = 10 ** unit.fractionDigits;
    const bounds = [min, max].map((bound) => roundForStorage(unit.fromMetric(bound) * scale));
    const lowest = Math.ceil(Math.min(...bounds)) / scale;
    const highest = Math.floor(Math.max(...bounds)) / scale;
    if (value >= lowest && value <= highest) return roundForStorage(unit.toMetric(value));
    context.addIssue({ code: 'custom', path: [field], message: getRangeError(lowest, highest) });
    return null;
  };
}

function readImperialHeightM(input: VehicleFormInput, context: z.RefinementCtx): number | null {
  const feet = parseDecimal(input.height);
  const inches = createFieldReader(input, context)('heightInches', createUnit('in'), 0, MAX_INCHES);
  if (feet === null && inches === null) return null;
  // "9.10" for 9 ft 10 in would be read as a lower vehicle, so feet are whole numbers.
  if (feet === null || !Number.isInteger(feet) || feet < FEET_RANGE.min || feet > FEET_RANGE.max) {
    const message = i18n.t('vehicles:form.feetError', FEET_RANGE);
    context.addIssue({ code: 'custom', path: ['height'], message });
    return null;
  }
  return roundForStorage(feet * METERS_PER_FOOT + (inches ?? 0) * METERS_PER_INCH);
}

/** The form hides the fields that do not apply to the vehicle, so their text is not read. */
function readProfile(input: VehicleFormInput, context: z.RefinementCtx): VehicleProfile {
  const { type, fuelType, plugType } = input;
  if (!isMotorised(type)) return { type };
  const { units } = getFormatters();
  const readField = createFieldReader(input, context);
  const storage =
    fuelType === 'ELECTRIC'
      ? {
          batteryCapacityKwh: readField('batteryCapacityKwh', createUnit('kWh'), 3, 300),
          maxChargingPowerKw: readField('maxChargingPowerKw', createUnit('kW'), 2, 1000),
          plugType,
        }
      : { tankCapacity: readField('tankCapacity', getTankUnit(fuelType, units), 3, 500) };
  const dimensions = hasDimensions(type) && {
    heightM:
      units === 'metric'
        ? readField('height', createUnit('m'), 1, 5)
        : readImperialHeightM(input, context),
    weightT: readField('weight', getWeightUnit(units), 0.3, 44),
  };
  const consumptionPer100 = readField('consumption', getConsumptionUnit(fuelType, units), 0.5, 100);
  return { type, fuelType, consumptionPer100, ...dimensions, ...storage };
}

/** A vehicle without a name is named after its type. */
export const vehicleFormSchema = inputSchema.transform((input, context) => ({
  name: input.name || i18n.t(`vehicles:types.${input.type}`),
  isDefault: input.isDefault,
  profile: readProfile(input, context),
}));

export type VehicleFormOutput = z.output<typeof vehicleFormSchema>;

function formatField(metricValue: number | null | undefined, unit: Unit): string {
  return metricValue ? formatDecimalInput(unit.fromMetric(metricValue), unit.fractionDigits) : '';
}

export function createFormInput(
  name: string,
  profile: VehicleProfile,
  isDefault: boolean,
): VehicleFormInput {
  const { units } = getFormatters();
  const { fuelType, heightM } = profile;
  const imperialHeight = units === 'imperial' && heightM ? splitFeetAndInches(heightM) : null;
  return {
    name,
    isDefault,
    type: profile.type,
    fuelType: fuelType ?? FUEL_TYPES[0],
    consumption: formatField(profile.consumptionPer100, getConsumptionUnit(fuelType, units)),
    height: formatDecimalInput(imperialHeight?.feet ?? heightM, 2),
    heightInches: formatDecimalInput(imperialHeight?.inches),
    weight: formatField(profile.weightT, getWeightUnit(units)),
    tankCapacity: formatField(profile.tankCapacity, getTankUnit(fuelType, units)),
    batteryCapacityKwh: formatDecimalInput(profile.batteryCapacityKwh),
    maxChargingPowerKw: formatDecimalInput(profile.maxChargingPowerKw),
    plugType: VEHICLE_PLUG_TYPES.find((plugType) => plugType === profile.plugType) ?? 'CCS',
  };
}
