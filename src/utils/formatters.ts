import type { TFunction } from 'i18next';

export type UnitSystem = 'metric' | 'imperial';
type DateInput = Date | string | number;

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NO_BREAK_SPACE = '\u00A0';

/** A formatted number and its unit, for layouts that style the two separately. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface Formatters {
  locale: string;
  units: UnitSystem;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "350 m", "1.2 km", "48 km", or the same in feet and miles. */
  formatDistance(distanceM: number): string;
  getDistanceQuantity(distanceM: number): Quantity;
  formatSpeed(speedKmh: number): string;
  getSpeedQuantity(speedKmh: number): Quantity;
  /** "45 min" or "2 h 5 min". */
  formatDuration(durationS: number): string;
  /** "€12.40". */
  formatMoney(amountEur: number, fractionDigits?: number): string;
  /** "1.75⁹", as on the pump. */
  formatPumpPrice(priceEur: number): string;
  /** "just now", "5 min ago", "3 h ago" or "2 days ago". */
  formatAge(date: DateInput, now?: number): string;
  formatTime(date: DateInput): string;
  /** Formats a wall-clock time given as HH:MM, without a time zone conversion. */
  formatClockTime(time: string): string;
  /** A date without a time ("2027-03-31") is formatted as that calendar day in every time zone. */
  formatDate(date: DateInput, options?: Intl.DateTimeFormatOptions): string;
}

/** Constructing an Intl formatter is slow on Hermes, so each is built once per `options`. */
function memoizeByOptions<Options, Formatter>(
  create: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const cache = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = cache.get(key) ?? create(options);
    cache.set(key, formatter);
    return formatter;
  };
}

function joinQuantity({ value, unit }: Quantity): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

export function createFormatters(locale: string, units: UnitSystem, t: TFunction): Formatters {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );
  const formatFixed = (value: number, digits: number) =>
    getNumberFormat({ minimumFractionDigits: digits, maximumFractionDigits: digits }).format(value);

  function getDistanceQuantity(distanceM: number): Quantity {
    const isMetric = units === 'metric';
    const shortDistance = Math.round(distanceM / (isMetric ? 1 : METERS_PER_FOOT) / 10) * 10;
    if (shortDistance < 1000) {
      return { value: formatFixed(shortDistance, 0), unit: isMetric ? 'm' : 'ft' };
    }
    const longDistance = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
    return {
      value: formatFixed(longDistance, longDistance < 9.95 ? 1 : 0),
      unit: isMetric ? 'km' : 'mi',
    };
  }

  function getSpeedQuantity(speedKmh: number): Quantity {
    return units === 'metric'
      ? { value: formatFixed(speedKmh, 0), unit: 'km/h' }
      : { value: formatFixed((speedKmh * 1000) / METERS_PER_MILE, 0), unit: 'mph' };
  }

  return {
    locale,
    units,
    getDistanceQuantity,
    getSpeedQuantity,
    formatDistance: (distanceM) => joinQuantity(getDistanceQuantity(distanceM)),
    formatSpeed: (speedKmh) => joinQuantity(getSpeedQuantity(speedKmh)),
    formatNumber: (value, maximumFractionDigits = 1) =>
      getNumberFormat({ maximumFractionDigits }).format(value),

    formatDuration(durationS) {
      const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('duration.minutes', { minutes });
      if (minutes === 0) return t('duration.hours', { hours });
      return t('duration.hoursAndMinutes', { hours, minutes });
    },

    formatMoney: (amountEur, fractionDigits = 2) =>
      getNumberFormat({
        style: 'currency',
        currency: 'EUR',
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }).format(amountEur),

    formatPumpPrice: (priceEur) =>
      formatFixed(priceEur, 3).replace(/\d$/, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit))),

    formatAge(date, now = Date.now()) {
      const minutes = Math.floor((now - new Date(date).getTime()) / 60_000);
      if (minutes < 1) return t('age.now');
      if (minutes < 60) return t('age.minutes', { minutes });
      if (minutes < 24 * 60) return t('age.hours', { hours: Math.floor(minutes / 60) });
      return t('age.days', { count: Math.floor(minutes / (24 * 60)) });
    },

    formatTime: (date) => getDateFormat({ timeStyle: 'short' }).format(new Date(date)),

    formatClockTime: (time) =>
      getDateFormat({ timeStyle: 'short', timeZone: 'UTC' }).format(
        new Date(`2000-01-01T${time}:00Z`),
      ),

    formatDate(date, options = { day: 'numeric', month: 'short', year: 'numeric' }) {
      const isCalendarDay = typeof date === 'string' && !date.includes('T');
      return getDateFormat(isCalendarDay ? { ...options, timeZone: 'UTC' } : options).format(
        new Date(date),
      );
    },
  };
}
