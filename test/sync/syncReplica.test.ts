import { ApiError } from '@/api/errors';
import { adoptGuestChanges, discardChange, setChangeError } from '@/sync/replica';
import { createSerialRunner } from '@/sync/serialRunner';
import { estimateClockOffsetMs } from '@/sync/timestamps';

import { Device, ModelServer, YEAR_MS } from './simulation';

let server;
let device;

beforeEach(() => {
  server = new ModelServer();
  device = new Device(server);
});

async function rejectInvalidLabel(records) {
  if (records.some(({ label }) => label === 'invalid')) throw new ApiError(422, 'INVALID', '');
  return server.push(records);
}

test('a rejected record is marked as failed and does not block the others', async () => {
  device.edit('a', 'invalid');
  device.edit('b', 'valid');

  await device.sync({ push: rejectInvalidLabel });

  expect([...server.rows.keys()]).toEqual(['b']);
  expect(device.replica.pending).toEqual({ a: expect.objectContaining({ errorCode: 'INVALID' }) });
});

test('a failed change is sent again only after a retry', async () => {
  device.edit('a', 'invalid');
  await device.sync({ push: rejectInvalidLabel });
  await device.sync();
  expect(server.rows.size).toBe(0);

  device.replica = setChangeError(device.replica, 'a', null);
  await device.sync();

  expect(server.rows.size).toBe(1);
});

test('discarding a failed change restores the server version', async () => {
  device.edit('a', 'valid');
  await device.sync();
  device.edit('a', 'invalid');
  await device.sync({ push: rejectInvalidLabel });

  device.replica = discardChange(device.replica, 'a');

  expect(device.getLabels()).toEqual({ a: 'valid' });
});

test.each([401, 429, 503])('status %d leaves the change queued', async (status) => {
  device.edit('a', 'valid');

  const sync = device.sync({ push: () => Promise.reject(new ApiError(status, 'ERROR', '')) });

  await expect(sync).rejects.toMatchObject({ status });
  expect(device.replica.pending.a.errorCode).toBeNull();
});

test('an older guest record does not revive one that the account deleted', async () => {
  const guest = new Device(server);
  guest.edit('a', 'guest');
  device.edit('a', null);
  await device.sync();

  device.replica = adoptGuestChanges(device.replica, guest.replica);
  await device.sync();

  expect(device.getLabels()).toEqual({});
});

test('an edit wins over the version it replaced although the clock changed before upload', async () => {
  device.edit('a', 'first');
  await device.sync();
  device.edit('a', 'second');
  device.clockSkewMs = YEAR_MS;

  await device.sync();

  expect(device.getLabels()).toEqual({ a: 'second' });
});

test('an edit made before the clock was set back is not dated in the future', async () => {
  device.clockSkewMs = YEAR_MS;
  device.edit('a', 'first');
  device.clockSkewMs = 0;

  await device.sync();

  expect(Date.parse(server.rows.get('a').record.updatedAt)).toBe(server.nowMs);
});

test('a slow response is not mistaken for clock skew', () => {
  expect(estimateClockOffsetMs({ sentAtMs: 0, serverTimeMs: 50, receivedAtMs: 600_000 })).toBe(0);
});

test('calls during a run share one further run', async () => {
  const task = jest.fn(async () => {});
  const run = createSerialRunner(task);
  let laterRuns;
  task.mockImplementationOnce(async () => (laterRuns = [run(), run()]));

  await run();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});
