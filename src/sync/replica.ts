/** One device's copy of one collection, and the pure transitions between its states. */

export interface SyncedRecord {
  id: string;
  updatedAt: string;
  deleted?: boolean;
}

/** What the server keeps of a deleted record. */
export interface Tombstone {
  key: string;
  updatedAt: string;
}

export interface PendingChange<Item> {
  record: Item;
  /** The newest server time known at the edit. The edit is ordered after it. */
  notBeforeMs: number;
  /** False while `record.updatedAt` is device time. A stamped change is retried unchanged. */
  isStamped: boolean;
  /** Set when the server rejected the change. It is not sent again until the user retries. */
  errorCode: string | null;
}

export interface Replica<Item> {
  /** The server's versions by key, without tombstones. */
  confirmed: Record<string, Item>;
  /** The upload queue: the latest local edit by key. */
  pending: Record<string, PendingChange<Item>>;
  cursor: string | null;
  latestUpdatedAtMs: number;
}

export function createReplica<Item>(): Replica<Item> {
  return { confirmed: {}, pending: {}, cursor: null, latestUpdatedAtMs: 0 };
}

function omitKey<Value>(values: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omitted, ...remainingValues } = values;
  return remainingValues;
}

/** The record that the user sees under `key`: a local edit takes precedence. */
export function findRecord<Item extends SyncedRecord>(
  replica: Replica<Item>,
  key: string,
): Item | undefined {
  const record = replica.pending[key]?.record ?? replica.confirmed[key];
  return record?.deleted ? undefined : record;
}

export function listRecords<Item extends SyncedRecord>(replica: Replica<Item>): Item[] {
  const keys = Object.keys({ ...replica.confirmed, ...replica.pending });
  return keys.flatMap((key) => findRecord(replica, key) ?? []);
}

/** Queues an edit or a deletion. `record.updatedAt` is the device's time of the edit. */
export function queueChange<Item>(
  replica: Replica<Item>,
  key: string,
  record: Item,
): Replica<Item> {
  const change = {
    record,
    notBeforeMs: replica.latestUpdatedAtMs,
    isStamped: false,
    errorCode: null,
  };
  return { ...replica, pending: { ...replica.pending, [key]: change } };
}

export function discardChange<Item>(replica: Replica<Item>, key: string): Replica<Item> {
  return { ...replica, pending: omitKey(replica.pending, key) };
}

/** Marks the pending change as failed, or queues it again when `errorCode` is null. */
export function setChangeError<Item>(
  replica: Replica<Item>,
  key: string,
  errorCode: string | null,
): Replica<Item> {
  const change = replica.pending[key];
  if (!change) return replica;
  return { ...replica, pending: { ...replica.pending, [key]: { ...change, errorCode } } };
}

function isTombstone(record: SyncedRecord | Tombstone): record is Tombstone {
  return 'key' in record;
}

export function applyServerRecords<Item extends SyncedRecord>(
  replica: Replica<Item>,
  records: (Item | Tombstone)[],
  getKey: (record: Item) => string,
): Replica<Item> {
  const confirmed = { ...replica.confirmed };
  let { latestUpdatedAtMs } = replica;
  for (const record of records) {
    if (isTombstone(record)) delete confirmed[record.key];
    else confirmed[getKey(record)] = record;
    latestUpdatedAtMs = Math.max(latestUpdatedAtMs, Date.parse(record.updatedAt));
  }
  return { ...replica, confirmed, latestUpdatedAtMs };
}

/** Keeps only the unsent edits, so that a signed-out account loses none of them. */
export function dropConfirmedRecords<Item>(replica: Replica<Item>): Replica<Item> {
  return { ...replica, confirmed: {}, cursor: null };
}

/**
 * Adds the guest's edits to an account's queue. They keep their times, so none of them revives a
 * record that the account deleted later.
 */
export function adoptGuestChanges<Item>(
  account: Replica<Item>,
  guest: Replica<Item>,
): Replica<Item> {
  return { ...account, pending: { ...guest.pending, ...account.pending } };
}
