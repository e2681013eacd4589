import fc from 'fast-check';

import { NetworkError } from '@/api/errors';

import { Device, failWithNetworkError, ModelServer, YEAR_MS } from './simulation';

const edit = fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), isDeletion: fc.boolean() });
const step = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    'edit',
    'edit',
    'sync',
    'outage',
    'lostRequest',
    'lostResponse',
    'delayedRequest',
    'editDuringUpload',
    'restart',
  ),
  edit,
});
const clockSkewMs = fc.oneof(
  fc.constantFrom(0, YEAR_MS, -YEAR_MS),
  fc.integer({ min: -60_000, max: 60_000 }),
);

function ignoreNetworkError(error) {
  if (!(error instanceof NetworkError)) throw error;
}

/** Runs `steps` and returns the labels that the last edit of each id, in true time, leaves. */
async function runSteps(server, devices, steps) {
  const expectedLabels = {};
  const delayedUploads = [];

  for (const [index, { deviceIndex, action, edit }] of steps.entries()) {
    const device = devices[deviceIndex];
    const applyEdit = () => {
      device.edit(edit.id, edit.isDeletion ? null : `label ${index}`);
      if (edit.isDeletion) delete expectedLabels[edit.id];
      else expectedLabels[edit.id] = `label ${index}`;
    };
    const syncWithFailedPush = (onPush) =>
      device.sync({ push: (records) => failWithNetworkError(onPush(records)) });
    const actions = {
      edit: async () => applyEdit(),
      restart: async () => device.restart(),
      sync: () => device.sync(),
      outage: () => device.sync({ pull: failWithNetworkError }),
      lostRequest: () => device.sync({ push: failWithNetworkError }),
      lostResponse: () => syncWithFailedPush((records) => server.push(records)),
      delayedRequest: () => syncWithFailedPush((records) => delayedUploads.push(records)),
      editDuringUpload: () =>
        device.sync({
          async push(records) {
            applyEdit();
            return server.push(records);
          },
        }),
    };
    await actions[action]().catch(ignoreNetworkError);
  }

  for (const device of devices) await device.sync();
  delayedUploads.forEach((records) => server.push(records));
  for (const device of devices) await device.sync();
  return expectedLabels;
}

test('three devices converge on the last edit of each record', async () => {
  const property = fc.asyncProperty(
    fc.tuple(clockSkewMs, clockSkewMs, clockSkewMs),
    fc.array(step, { maxLength: 80, size: 'max' }),
    async (clockSkews, steps) => {
      const server = new ModelServer();
      const devices = clockSkews.map((skewMs) => new Device(server, skewMs));

      const expectedLabels = await runSteps(server, devices, steps);

      for (const device of devices) {
        expect(device.getLabels()).toEqual(expectedLabels);
        expect(device.replica.pending).toEqual({});
      }
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 500 });
});
