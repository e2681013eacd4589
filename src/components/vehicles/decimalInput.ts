import { z } from 'zod';

import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a decimal point or comma. Empty text gives null, and any other text NaN. */
export function parseDecimal(input: string): number | null {
  const text = input.trim();
  if (text === '') return null;
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Omits the thousands separator, which `parseDecimal` would read as a decimal separator. */
export function formatDecimalInput(value: number | null | undefined, fractionDigits = 4): string {
  if (value === null || value === undefined) return '';
  const decimalSeparator = getFormatters().formatNumber(0.5).charAt(1);
  return String(Number(value.toFixed(fractionDigits))).replace('.', decimalSeparator);
}

export function getRangeError(min: number, max: number): string {
  const range = { min: formatDecimalInput(min), max: formatDecimalInput(max) };
  return i18n.t('vehicles:form.rangeError', range);
}

/** An optional number from `min` to `max`. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    const value = parseDecimal(input);
    if (value === null || (value >= min && value <= max)) return value;
    context.addIssue({ code: 'custom', message: getRangeError(min, max) });
    return z.NEVER;
  });
}
