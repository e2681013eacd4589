/** A Code 128 encoder (ISO/IEC 15417) for printable ASCII, with code sets B and C. */

/** For each symbol value, the widths of its alternating bars and spaces in modules. */
const SYMBOL_WIDTHS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213
  221312 231212 112232 122132 122231 113222 123122 123221 223211 221132
  221231 213212 223112 312131 311222 321122 321221 312212 322112 322211
  212123 212321 232121 111323 131123 131321 112313 132113 132311 211313
  231113 231311 112133 112331 132131 113123 113321 133121 313121 211331
  231131 213113 213311 213131 311123 311321 331121 312113 312311 332111
  314111 221411 431111 111224 111422 121124 121421 141122 141221 112214
  112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141
  214121 412121 111143 111341 131141 114113 114311 411113 411311 113141
  114131 311141 411131 211412 211214 211232 2331112`
  .trim()
  .split(/\s+/);

const START = { B: 104, C: 105 };
const SWITCH_TO = { B: 100, C: 99 };
const STOP = 106;
const CHECKSUM_MODULUS = 103;
const FIRST_CHARACTER_CODE = 32;
const QUIET_ZONE_MODULE_COUNT = 10;

/** Set C packs two digits into a symbol, which is worth a switch from four digits on. */
const SEGMENT_PATTERN = /((?:\d\d){2,})|./g;

function encodeSymbols(value: string): number[] {
  const symbols: number[] = [];
  let currentSet: 'B' | 'C' | null = null;
  for (const [segment, digits] of value.matchAll(SEGMENT_PATTERN)) {
    const codeSet = digits ? 'C' : 'B';
    if (codeSet !== currentSet) symbols.push(currentSet ? SWITCH_TO[codeSet] : START[codeSet]);
    currentSet = codeSet;
    if (digits) symbols.push(...(digits.match(/\d\d/g) ?? []).map(Number));
    else symbols.push(segment.charCodeAt(0) - FIRST_CHARACTER_CODE);
  }
  // The start symbol and the first data symbol both have weight 1.
  const weightedSum = symbols.reduce((sum, symbol, index) => sum + symbol * Math.max(index, 1), 0);
  return [...symbols, weightedSum % CHECKSUM_MODULUS, STOP];
}

export interface BarcodeShape {
  /** An SVG path of the bars, one unit per module and one unit high. */
  path: string;
  /** The total width, including both quiet zones. */
  moduleCount: number;
}

export function encodeCode128(value: string): BarcodeShape {
  if (!/^[ -~]+$/.test(value))
    throw new RangeError('value must be one or more printable ASCII characters.');
  const widths = Array.from(
    encodeSymbols(value)
      .map((symbol) => SYMBOL_WIDTHS[symbol])
      .join(''),
    Number,
  );
  let path = '';
  let x = QUIET_ZONE_MODULE_COUNT;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) path += `M${x} 0h${width}v1h-${width}z`;
    x += width;
  }
  return { path, moduleCount: x + QUIET_ZONE_MODULE_COUNT };
}
