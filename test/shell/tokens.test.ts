import { getRgbChannels, palettes } from '@/theme/tokens';

const SURFACE_NAMES = ['background', 'card', 'field', 'separator', 'onTint'];

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function getLuminance(color) {
  const [red, green, blue] = getRgbChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))('%s text colours reach 4.5:1', (_scheme, colors) => {
  const failingNames = Object.keys(colors)
    .filter((name) => !SURFACE_NAMES.includes(name))
    .filter((name) =>
      [colors.card, colors.background, colors.onTint].some(
        (surface) => getContrast(colors[name], surface) < 4.5,
      ),
    );

  expect(failingNames).toEqual([]);
});
