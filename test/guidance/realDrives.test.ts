import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import polyline from '@mapbox/polyline';

import { projectOntoSegment } from '@/guidance/geometry';
import { buildGuidanceRoute } from '@/guidance/route';
import { createGuidanceState } from '@/guidance/state';
import type { Position } from '@/services/location';
import type { LatLng } from '@/utils/geo';

import { createOption, removeRepeats, replayFixes } from './fixtures';

interface Drive {
  id: string;
  line: LatLng[];
  fixes: Position[];
}

const dataDirectory = process.env.REAL_DATA_DIR;

function toFix(lng: number, lat: number, time: string): Position {
  return {
    lat,
    lng,
    timestamp: Date.parse(time),
    accuracyM: null,
    speedMps: null,
    headingDeg: null,
  };
}

function readHofDrives(): Drive[] {
  const file = readFileSync(join(dataDirectory!, 'traces/hof-drives.json.gz'));
  return JSON.parse(gunzipSync(file).toString()).map((drive: any) => ({
    id: drive.id,
    fixes: drive.fixes_lon_lat_time.map((fix: [number, number, string]) => toFix(...fix)),
    line: [...drive.ground_truth_wkt.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, lng, lat]) => ({
      lat: Number(lat),
      lng: Number(lng),
    })),
  }));
}

/** The Frankfurt trace, with the route that Valhalla calculates between its ends. */
function readFrankfurtDrive(): Drive {
  const gpx = readFileSync(join(dataDirectory!, 'traces/frankfurt-a5.gpx'), 'utf8');
  const fixes = [...gpx.matchAll(/lat="(.+?)" lon="(.+?)"><time>(.+?)</g)].map(
    ([, lat, lng, time]) => toFix(Number(lng), Number(lat), time!),
  );
  const encodedLine = execFileSync(
    '.venv/bin/python',
    [
      '-m',
      'tests.support.print_route_line',
      join(dataDirectory!, 'osm/frankfurter-kreuz-2026.osm.pbf'),
      JSON.stringify([fixes[0]!, fixes.at(-1)!].map(({ lat, lng }) => ({ lat, lon: lng }))),
    ],
    { cwd: join(__dirname, '../../server'), encoding: 'utf8' },
  );
  const line = polyline.decode(encodedLine.trim(), 6).map(([lat, lng]) => ({ lat, lng }));
  return { id: 'frankfurt', line, fixes };
}

function replayDrive({ line, fixes }: Drive) {
  const stops = [line[0]!, line.at(-1)!].map((point) => ({ ...point, label: '' }));
  return replayFixes(createGuidanceState(buildGuidanceRoute(createOption(line), stops)), fixes);
}

function countReroutes(drive: Drive) {
  const statuses = removeRepeats(replayDrive(drive).map(({ status }) => status));
  return statuses.filter((status) => status === 'REROUTING').length;
}

/** The 50 m / 5 s rule against the whole line, without any tracking of progress. */
function countBaselineReroutes({ line, fixes }: Drive) {
  let offRouteSince: number | null = null;
  const flags = fixes.map((fix) => {
    const isOnRoute = line.some(
      (end, index) => index > 0 && projectOntoSegment(fix, line[index - 1]!, end).offsetM <= 50,
    );
    offRouteSince = isOnRoute ? null : (offRouteSince ?? fix.timestamp);
    return offRouteSince !== null && fix.timestamp - offRouteSince >= 5000;
  });
  return removeRepeats(flags).filter(Boolean).length;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

(dataDirectory ? describe : describe.skip)('recorded drives', () => {
  test('the Frankfurt trace arrives without a reroute', () => {
    const states = replayDrive(readFrankfurtDrive());
    expect(states).toHaveLength(126);
    expect(removeRepeats(states.map(({ status }) => status))).toEqual(['ACTIVE', 'ARRIVED']);
    expect(states.at(-3)?.status).toBe('ACTIVE');
  });

  test('tracking progress on the Hof drives causes no more reroutes than the bare rule', () => {
    const drives = readHofDrives();
    expect(sumValues(drives.map(countBaselineReroutes))).toBe(10);
    expect(sumValues(drives.map(countReroutes))).toBeLessThanOrEqual(10);
  });

  test('260 of the 263 Hof drives arrive', () => {
    const drives = readHofDrives();
    const unfinished = drives.filter((drive) => replayDrive(drive).at(-1)?.status !== 'ARRIVED');
    expect(drives).toHaveLength(263);
    // 35 and 102 end 59 m and 32 m short. The last fix of 248 repeats the previous timestamp.
    expect(unfinished.map(({ id }) => id)).toEqual(['35', '102', '248']);
  });
});
