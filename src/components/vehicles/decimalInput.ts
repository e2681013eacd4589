import { z } from 'zod';

import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** An optional number typed with a decimal point or comma. Empty text gives null. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    const text = input.trim();
    if (text === '') return null;
    const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (value >= min && value <= max) return value;
    const { formatNumber } = getFormatters();
    const range = { min: formatNumber(min), max: formatNumber(max) };
    context.addIssue({ code: 'custom', message: i18n.t('vehicles:form.rangeError', range) });
    return z.NEVER;
  });
}

export function formatDecimalInput(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : getFormatters().formatNumber(value, 4);
}
