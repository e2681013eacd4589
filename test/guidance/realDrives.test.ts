import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { projectOntoSegment } from '@/guidance/geometry';
import { buildGuidanceRoute } from '@/guidance/route';
import { createGuidanceState } from '@/guidance/state';
import type { Position } from '@/services/location';
import { getDistanceM, type LatLng } from '@/utils/geo';

import { createOption, removeRepeats, replayFixes } from './fixtures';

interface Drive {
  id: string;
  line: LatLng[];
  fixes: Position[];
}

const dataDirectory = process.env.REAL_DATA_DIR;

function toFix(lng: number, lat: number, time: string): Position {
  return { lat, lng, timestamp: Date.parse(time), accuracyM: null, speedMps: null, headingDeg: null };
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

(dataDirectory ? describe : describe.skip)('Hof drives', () => {
  test('tracking progress causes no more reroutes than the bare rule', () => {
    const drives = readHofDrives();
    expect(drives).toHaveLength(263);
    console.log(drives.map(d=>[d.id,countReroutes(d),countBaselineReroutes(d)]).filter(x=>x[1]||x[2]).join(' | '));
    console.log(drives.map(d=>{const s=replayDrive(d);const l=s.at(-1)!;const i=s.findIndex(x=>x.status==='ARRIVED');return [d.id,l.status,Math.round(Math.min(...d.fixes.map(f=>getDistanceM(f,d.line.at(-1)!)))),Math.round(l.route.legs[0]!.endM-(s[i<0?s.length-1:i-1]?.progressM??0))]}).filter(x=>x[1]!=='ARRIVED'||+x[3]>300).join(' | '));
    expect(sumValues(drives.map(countReroutes))).toBeLessThanOrEqual(
      sumValues(drives.map(countBaselineReroutes)),
    );
  });
});
