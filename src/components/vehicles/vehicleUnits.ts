/** Vehicle values are stored and sent in metric units, and shown and typed in the driver's. */
import type { VehicleProfile } from '@/services/routing';
import {
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type Formatters,
  type UnitSystem,
} from '@/utils/formatters';

type FuelType = VehicleProfile['fuelType'];

export interface Unit {
  symbol: string;
  fractionDigits: number;
  fromMetric(value: number): number;
  toMetric(value: number): number;
}

export const INCHES_PER_FOOT = 12;
export const METERS_PER_INCH = METERS_PER_FOOT / INCHES_PER_FOOT;
const LITRES_PER_IMPERIAL_GALLON = 4.54609;
const TONNES_PER_POUND = 0.00045359237;
const MILES_PER_100_KM = 100_000 / METERS_PER_MILE;

export function createUnit(symbol: string, metricPerUnit = 1, fractionDigits = 2): Unit {
  return {
    symbol,
    fractionDigits,
    fromMetric: (value) => value / metricPerUnit,
    toMetric: (value) => value * metricPerUnit,
  };
}

/** Miles per amount of energy, which is inversely proportional to the amount per 100 km. */
function createEconomyUnit(symbol: string, metricPerUnit = 1): Unit {
  const invert = (value: number) => (MILES_PER_100_KM * metricPerUnit) / value;
  return { symbol, fractionDigits: 1, fromMetric: invert, toMetric: invert };
}

function getMetricEnergySymbol(fuelType: FuelType): string {
  if (fuelType === 'ELECTRIC') return 'kWh';
  return fuelType === 'CNG' ? 'kg' : 'l';
}

export function getConsumptionUnit(fuelType: FuelType, units: UnitSystem): Unit {
  const symbol = getMetricEnergySymbol(fuelType);
  if (units === 'metric') return createUnit(`${symbol}/100\u00A0km`);
  return symbol === 'l'
    ? createEconomyUnit('mpg (UK)', LITRES_PER_IMPERIAL_GALLON)
    : createEconomyUnit(`mi/${symbol}`);
}

export function getTankUnit(fuelType: FuelType, units: UnitSystem): Unit {
  const symbol = getMetricEnergySymbol(fuelType);
  return units === 'imperial' && symbol === 'l'
    ? createUnit('gal (UK)', LITRES_PER_IMPERIAL_GALLON, 1)
    : createUnit(symbol);
}

export function getWeightUnit(units: UnitSystem): Unit {
  return units === 'metric' ? createUnit('t') : createUnit('lb', TONNES_PER_POUND, 0);
}

export function formatMeasure(metricValue: number, unit: Unit, formatters: Formatters): string {
  const value = formatters.formatNumber(unit.fromMetric(metricValue), unit.fractionDigits);
  return `${value}\u00A0${unit.symbol}`;
}

export function formatWeight(weightT: number, formatters: Formatters): string {
  return formatMeasure(weightT, getWeightUnit(formatters.units), formatters);
}

/** Inches are rounded to one decimal. */
export function splitFeetAndInches(heightM: number): { feet: number; inches: number } {
  const tenthInches = Math.round((heightM / METERS_PER_INCH) * 10);
  const tenthInchesPerFoot = INCHES_PER_FOOT * 10;
  return {
    feet: Math.floor(tenthInches / tenthInchesPerFoot),
    inches: (tenthInches % tenthInchesPerFoot) / 10,
  };
}

/** "2.9 m" or "9 ft 6.2 in". */
export function formatHeight(heightM: number, formatters: Formatters): string {
  if (formatters.units === 'metric') return formatMeasure(heightM, createUnit('m'), formatters);
  const { feet, inches } = splitFeetAndInches(heightM);
  return [feet, 'ft', formatters.formatNumber(inches), 'in'].join('\u00A0');
}
