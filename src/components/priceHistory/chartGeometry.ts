import type { PriceHistory } from '@/api/priceHistory';

/** A price and the stretch of the chart's width, from 0 to 1, for which it held. */
export interface PriceSpan {
  start: number;
  end: number;
  price: number;
  startsAt: string;
}

/** Keeps a change of a tenth of a cent from filling the chart's height. */
const MIN_PRICE_RANGE_EUR = 0.04;

export function getPriceSpans({ steps, startsAt, endsAt }: PriceHistory): PriceSpan[] {
  const startMs = Date.parse(startsAt);
  const getFraction = (time: string) =>
    (Date.parse(time) - startMs) / (Date.parse(endsAt) - startMs);
  return steps.flatMap(({ price, startsAt: stepStart }, index) => {
    const end = getFraction(steps[index + 1]?.startsAt ?? endsAt);
    return price === null
      ? []
      : [{ start: getFraction(stepStart), end, price, startsAt: stepStart }];
  });
}

/** The last span that starts at or before `fraction`, else the first. */
export function findSpanIndex(spans: PriceSpan[], fraction: number): number {
  return Math.max(0, spans.filter(({ start }) => start <= fraction).length - 1);
}

/** Returns the function from a price to its y coordinate between `top` and `bottom`. */
export function createPriceScale(
  { minimum, maximum }: { minimum: number; maximum: number },
  top: number,
  bottom: number,
): (price: number) => number {
  const range = Math.max(maximum - minimum, MIN_PRICE_RANGE_EUR);
  return (price) =>
    (top + bottom) / 2 - ((price - (minimum + maximum) / 2) / range) * (bottom - top);
}

/** The SVG path of the step line. It breaks where the fuel was not on sale. */
export function buildLinePath(
  spans: PriceSpan[],
  width: number,
  getY: (price: number) => number,
): string {
  return spans
    .map(({ start, end, price }, index) => {
      const command = spans[index - 1]?.end === start ? 'L' : 'M';
      return `${command}${(start * width).toFixed(1)} ${getY(price).toFixed(1)}H${(end * width).toFixed(1)}`;
    })
    .join('');
}

/** The SVG path of the area between the step line and `baselineY`. */
export function buildAreaPath(linePath: string, baselineY: number): string {
  return linePath.replace(/M([\d.]+)[^M]*/g, (run, startX) => `${run}V${baselineY}H${startX}Z`);
}
