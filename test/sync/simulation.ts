import { NetworkError } from '@/api/errors';
import { createReplica, listRecords, queueChange } from '@/sync/replica';
import { syncReplica } from '@/sync/syncReplica';

export const YEAR_MS = 365 * 24 * 3_600_000;
const PAGE_SIZE = 2;

/** The server's documented merge rules, in memory. It owns the simulation's true time. */
export class ModelServer {
  nowMs = Date.parse('2027-01-12T10:00:00Z');
  revision = 0;
  rows = new Map();

  pull(cursor) {
    const rows = [...this.rows.values()]
      .filter(({ revision }) => revision > Number(cursor))
      .sort((first, second) => first.revision - second.revision);
    const pageRows = rows.slice(0, PAGE_SIZE);
    return {
      items: pageRows.map(({ record }) => record),
      nextCursor: String(pageRows.at(-1)?.revision ?? Number(cursor)),
      hasMore: rows.length > PAGE_SIZE,
      serverTime: new Date(this.nowMs).toISOString(),
    };
  }

  push(records) {
    return records.map((record) => {
      const stored = this.rows.get(record.id)?.record;
      const winsTie = record.updatedAt === stored?.updatedAt && record.deleted && !stored.deleted;
      if (!stored || record.updatedAt > stored.updatedAt || winsTie) {
        const { id: key, updatedAt, deleted } = record;
        const version = deleted ? { key, updatedAt, deleted } : record;
        this.rows.set(key, { record: version, revision: ++this.revision });
      }
      return { item: this.rows.get(record.id).record, error: null };
    });
  }
}

export class Device {
  replica = createReplica();

  constructor(server, clockSkewMs = 0) {
    this.server = server;
    this.clockSkewMs = clockSkewMs;
  }

  getTimeMs() {
    return this.server.nowMs + this.clockSkewMs;
  }

  /** Saves `label` under `id`, or deletes the record when `label` is null. One second passes. */
  edit(id, label) {
    this.server.nowMs += 1000;
    const updatedAt = new Date(this.getTimeMs()).toISOString();
    this.replica = queueChange(this.replica, id, { id, label, updatedAt, deleted: label === null });
  }

  restart() {
    this.replica = JSON.parse(JSON.stringify(this.replica));
  }

  getLabels() {
    return Object.fromEntries(listRecords(this.replica).map(({ id, label }) => [id, label]));
  }

  sync(transportOverrides = {}) {
    return syncReplica({
      transport: {
        pull: async (cursor) => this.server.pull(cursor),
        push: async (records) => this.server.push(records),
        ...transportOverrides,
      },
      getKey: ({ id }) => id,
      getReplica: () => this.replica,
      setReplica: (replica) => (this.replica = replica),
      getDeviceTimeMs: () => this.getTimeMs(),
    });
  }
}

export async function failWithNetworkError() {
  throw new NetworkError('Simulated outage.');
}
