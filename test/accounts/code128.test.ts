import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';

import { encodeCode128 } from '@/utils/code128';

import { decodeBarcode } from './decodeBarcode';

const PRINTABLE_CHARACTERS = Array.from({ length: 95 }, (_, index) =>
  String.fromCharCode(32 + index),
);
const DIGIT_PAIRS = Array.from({ length: 100 }, (_, index) => String(index).padStart(2, '0'));

function renderBarcode(value) {
  const { path, moduleCount } = encodeCode128(value);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${moduleCount * 2}" height="4"
    viewBox="0 0 ${moduleCount} 1" preserveAspectRatio="none"><path d="${path}"/></svg>`;
  return new Resvg(svg, { background: 'white', font: { loadSystemFonts: false } }).render().asPng();
}

test.each([
  ['every printable character', PRINTABLE_CHARACTERS.join('')],
  ['every digit pair', DIGIT_PAIRS.join('')],
  ['an odd number of digits', '1234567'],
  ['letters between digits', '1234-AB-5678'],
])('an independent decoder reads %s', (_description, value) => {
  expect(decodeBarcode(renderBarcode(value))).toBe(value);
});

test('an independent decoder reads random values', () => {
  const unit = fc.constantFrom(...PRINTABLE_CHARACTERS, ...DIGIT_PAIRS);
  const property = fc.property(fc.string({ unit, minLength: 1 }), (value) => {
    expect(decodeBarcode(renderBarcode(value))).toBe(value);
  });

  fc.assert(property, { seed: 128, numRuns: 300 });
});

test('digits are packed in pairs', () => {
  expect(encodeCode128('12345678').moduleCount).toBe(encodeCode128('ABCD').moduleCount);
});

test.each(['', 'Zürich', 'a\nb'])('%j is refused', (value) => {
  expect(() => encodeCode128(value)).toThrow(RangeError);
});
