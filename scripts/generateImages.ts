/** Draws the app icon, the splash image and the map images into assets/. */
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { palettes } from '../src/theme/tokens';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const MAP_PIXEL_RATIO = 3;
const WHITE = '#FFFFFF';
const colors = palettes.light;

const SHADOW = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="170%">
  <feDropShadow dx="0" dy="1" stdDeviation="1.1" flood-opacity="0.35"/></filter>`;

function writePng(name: string, [width, height]: number[], pixelRatio: number, body: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${SHADOW}${body}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: pixelRatio },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(ROOT_DIRECTORY, 'assets', `${name}.png`), renderer.render().asPng());
}

/** The mark: a fuel drop with a navigation arrow cut out, centred in a 100 × 100 box. */
function drawMark(color: string, scale: number): string {
  return `<path fill="${color}" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)" d="
    M47.6 13.2Q50 10.4 52.4 13.2C60 22.2 78 42 78 60A28 28 0 0 1 22 60C22 42 40 22.2 47.6 13.2Z
    M48.4 41.4 36.6 70.2Q35.6 73.4 38.8 72.2L50 66.6 61.2 72.2Q64.4 73.4 63.4 70.2L51.6 41.4Q50 38.2 48.4 41.4Z"/>`;
}

function drawAppIcon(cornerRadius: number): string {
  return `<linearGradient id="fill" x2="0.4" y2="1">
      <stop stop-color="${palettes.dark.tint}"/><stop offset="1" stop-color="${colors.tint}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>${drawMark(WHITE, 0.84)}`;
}

/** A label pill whose pointer ends at the bottom centre of a `width` × 38 box. */
function drawPill(color: string, width: number): string {
  const [center, right] = [width / 2, width - 16];
  return `<path filter="url(#shadow)" fill="${color}" stroke="${WHITE}" stroke-width="1.5" stroke-linejoin="round"
    d="M16 3H${right}A13 13 0 0 1 ${right} 29H${center + 5}L${center} 34.5 ${center - 5} 29H16A13 13 0 0 1 16 3Z"/>`;
}

function drawIcon(iconName: string): string {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
  const shapes = svg.replace(/<\/?svg[^>]*>/g, '');
  return `<g transform="translate(10.6 9.6) scale(0.7)" fill="none" stroke="${WHITE}" stroke-width="2.2"
    stroke-linecap="round" stroke-linejoin="round">${shapes}</g>`;
}

/** A round marker whose pointer ends at the bottom centre of a 38 × 44 box. */
function drawMarker(color: string, iconName: string): string {
  return `<path filter="url(#shadow)" fill="${color}" stroke="${WHITE}" stroke-width="1.5" stroke-linejoin="round"
    d="M19 40.5 13.2 31.8A15 15 0 1 1 24.8 31.8Z"/>${drawIcon(iconName)}`;
}

writePng('icon', [100, 100], 10.24, drawAppIcon(0));
writePng('adaptive-icon', [100, 100], 10.24, drawMark(WHITE, 0.6));
writePng('splash', [100, 100], 5.12, drawAppIcon(23));

const pills: Record<string, [color: string, width: number]> = {
  low: [colors.priceLow, 64],
  mid: [colors.priceMid, 64],
  high: [colors.priceHigh, 64],
  muted: [colors.secondary, 64],
  tint: [colors.tint, 64],
  charger: [colors.charger, 74],
  'charger-muted': [colors.secondary, 74],
};
for (const [name, [color, width]] of Object.entries(pills)) {
  writePng(`map/pill-${name}`, [width, 38], MAP_PIXEL_RATIO, drawPill(color, width));
}

const markers: Record<string, [color: string, iconName: string]> = {
  fuel: [colors.secondary, 'fuel'],
  charger: [colors.charger, 'zap'],
  campsite: [colors.camping, 'tent'],
  pitch: [colors.camping, 'caravan'],
  club: [colors.club, 'store'],
  'travel-agency': [colors.club, 'luggage'],
  'safety-centre': [colors.club, 'traffic-cone'],
  'mobility-partner': [colors.club, 'handshake'],
  destination: [colors.tint, 'flag'],
};
for (const [name, [color, iconName]] of Object.entries(markers)) {
  writePng(`map/marker-${name}`, [38, 44], MAP_PIXEL_RATIO, drawMarker(color, iconName));
}

const incidents: Record<string, [color: string, iconName: string]> = {
  closure: [colors.text, 'ban'],
  accident: [colors.priceHigh, 'triangle-alert'],
  jam: [colors.priceHigh, 'car-front'],
  roadworks: [colors.priceMid, 'traffic-cone'],
  other: [colors.secondary, 'info'],
};
for (const [name, [color, iconName]] of Object.entries(incidents)) {
  writePng(`map/incident-${name}`, [38, 44], MAP_PIXEL_RATIO, drawMarker(color, iconName));
}

writePng(
  'map/vehicle',
  [52, 52],
  MAP_PIXEL_RATIO,
  `<circle filter="url(#shadow)" cx="26" cy="26" r="22" fill="${WHITE}"/>
   <path fill="${colors.route}" stroke="${colors.route}" stroke-width="2.5" stroke-linejoin="round" d="M26 12 36.5 36 26 31 15.5 36Z"/>`,
);
