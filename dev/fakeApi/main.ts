/** `npm run fake-api -- [--port 8001] [--mode normal] [--delay-ms 8000]` */

import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { createFakeApiServer, MODES, type FakeApiOptions } from './server';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8001' },
    mode: { type: 'string', default: 'normal' },
    'delay-ms': { type: 'string', default: '8000' },
  },
});

const options: FakeApiOptions = { mode: 'normal', delayMs: Number(values['delay-ms']) };

function setMode(name: string): void {
  const mode = MODES.find((candidate) => candidate === name.trim());
  if (mode) options.mode = mode;
  else console.error(`Unknown mode "${name}".`);
  console.log(`Mode: ${options.mode}. To change it, type one of: ${MODES.join(', ')}`);
}

createFakeApiServer(options).listen(Number(values.port), '127.0.0.1', () => {
  console.log(`Fake API on http://127.0.0.1:${values.port}`);
  setMode(values.mode);
  createInterface(process.stdin).on('line', setMode);
});
