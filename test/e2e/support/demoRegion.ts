import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../../scripts/prerequisites';
import type { LatLng } from '../../../src/utils/geo';

const TOWNS_PATH = path.join(SERVER_DIRECTORY, 'dev/demo/region/towns.csv');

/** The position of a demo town. server/dev/demo/landmarks.py names trips between towns. */
export function getTownPosition(name: string): LatLng {
  const rows = readFileSync(TOWNS_PATH, 'utf8').split('\n');
  const row = rows.find((candidate) => candidate.startsWith(`${name},`));
  if (!row) throw new Error(`${TOWNS_PATH} has no town named "${name}".`);
  const [, lat, lng] = row.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}
