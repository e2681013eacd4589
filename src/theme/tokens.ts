/** Design tokens. Tailwind, map layers, charts and the image generator all read this file. */

const lightColors = {
  background: '#F5F6F7',
  card: '#FFFFFF',
  field: '#ECEFF1',
  text: '#192127',
  secondary: '#5E6872',
  separator: '#DFE3E6',
  tint: '#066B7A',
  onTint: '#FFFFFF',
  priceLow: '#0C7B32',
  priceMid: '#AC5000',
  priceHigh: '#CD1E28',
  charger: '#1D5FD1',
  route: '#1D5FD1',
  camping: '#3F7015',
  club: '#7A4BC4',
  star: '#8F5C08',
  error: '#C42B2B',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#121619',
  card: '#1D2227',
  field: '#191E23',
  text: '#EFF2F4',
  secondary: '#AEB7BF',
  separator: '#353C43',
  tint: '#22B8CD',
  onTint: '#0B1F22',
  priceLow: '#3BCB8E',
  priceMid: '#F2C34D',
  priceHigh: '#FF6259',
  charger: '#7AB0FF',
  route: '#7AB0FF',
  camping: '#9BD16A',
  club: '#C3A3FF',
  star: '#FFD60A',
  error: '#FF7A70',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Road colours by traffic flow. They lie on a casing, so both colour schemes share them. */
export const flowColors = {
  FREE: '#1FA855',
  SLOW: '#F5A300',
  JAMMED: '#E02B2B',
  CLOSED: '#8A1212',
  closedDash: '#FFFFFF',
};

/** Scanners need black on white, whatever the colour scheme. */
export const barcodeColors = { bar: '#000000', space: '#FFFFFF' };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  largeTitle: { fontSize: 34, lineHeight: 40, letterSpacing: -0.8, weight: 'bold' },
  title1: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold' },
  title2: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  title3: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'semibold' },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, weight: 'semibold' },
  body: { fontSize: 17, lineHeight: 23, letterSpacing: -0.3, weight: 'regular' },
  footnote: { fontSize: 14, lineHeight: 19, letterSpacing: -0.1, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof textVariants;

export const radii = { card: 16, sheet: 24, button: 12, input: 10, badge: 8 };

export const iconStrokeWidth = 1.75;

/** For elements that float over the map. The pale ring outlines them where a shadow is invisible. */
export const floatingShadow = {
  boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 10px rgba(0, 0, 0, 0.2)',
};

/** Returns `hexColor` (#RRGGBB) with `opacity` between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${getRgbChannels(hexColor).join(', ')}, ${opacity})`;
}

export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}
