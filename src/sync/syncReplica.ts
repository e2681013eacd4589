/** One round of synchronisation: pull, stamp, push. The caller provides all I/O. */

import { ApiError } from '@/api/errors';

import {
  applyServerRecords,
  discardChange,
  setChangeError,
  type PendingChange,
  type Replica,
  type SyncedRecord,
  type Tombstone,
} from './replica';
import { stampChanges, type ClockSample } from './timestamps';

const UPLOAD_BATCH_SIZE = 50;
/** These statuses concern the session or the moment, not the request's content. */
const RETRYABLE_STATUSES = [401, 408, 429];

export interface ChangePage<Item> {
  items: (Item | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
  serverTime: string;
}

export interface UploadResult<Item> {
  item: Item | Tombstone | null;
  error: { code: string } | null;
}

export interface SyncTransport<Item> {
  pull(cursor: string | null): Promise<ChangePage<Item>>;
  /** Resolves with one result per record, in the same order. */
  push(records: Item[]): Promise<UploadResult<Item>[]>;
}

export interface SyncContext<Item> {
  transport: SyncTransport<Item>;
  getKey(record: Item): string;
  getReplica(): Replica<Item>;
  setReplica(replica: Replica<Item>): void;
  getDeviceTimeMs(): number;
}

/** True when sending the same request again would fail again. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

async function pullChanges<Item extends SyncedRecord>(
  context: SyncContext<Item>,
): Promise<ClockSample> {
  const sentAtMs = context.getDeviceTimeMs();
  const page = await context.transport.pull(context.getReplica().cursor);
  const receivedAtMs = context.getDeviceTimeMs();
  const replica = applyServerRecords(context.getReplica(), page.items, context.getKey);
  context.setReplica({ ...replica, cursor: page.nextCursor });
  if (page.hasMore) return pullChanges(context);
  return { sentAtMs, serverTimeMs: Date.parse(page.serverTime), receivedAtMs };
}

/** Uploads `records`. If the whole request is rejected, single uploads find the record at fault. */
async function uploadRecords<Item>(
  transport: SyncTransport<Item>,
  records: Item[],
): Promise<UploadResult<Item>[]> {
  try {
    return await transport.push(records);
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (records.length === 1) return [{ item: null, error }];
    const results: UploadResult<Item>[] = [];
    for (const record of records) results.push(...(await uploadRecords(transport, [record])));
    return results;
  }
}

async function pushBatch<Item extends SyncedRecord>(
  context: SyncContext<Item>,
  changes: PendingChange<Item>[],
): Promise<void> {
  const results = await uploadRecords(
    context.transport,
    changes.map(({ record }) => record),
  );
  const serverRecords = results.flatMap(({ item }) => item ?? []);
  let replica = applyServerRecords(context.getReplica(), serverRecords, context.getKey);
  for (const [index, change] of changes.entries()) {
    const key = context.getKey(change.record);
    const result = results[index];
    // An edit made during the request has replaced `change` and stays queued.
    if (!result || replica.pending[key] !== change) continue;
    replica = result.error
      ? setChangeError(replica, key, result.error.code)
      : discardChange(replica, key);
  }
  context.setReplica(replica);
}

/** Rejects when the server is unreachable or the session has ended; the queue is then intact. */
export async function syncReplica<Item extends SyncedRecord>(
  context: SyncContext<Item>,
): Promise<void> {
  const clockSample = await pullChanges(context);
  context.setReplica(stampChanges(context.getReplica(), clockSample));
  const changes = Object.values(context.getReplica().pending)
    .filter(({ errorCode }) => errorCode === null)
    // Deletions go first, because they make room in a full collection.
    .sort(
      (first, second) =>
        Number(second.record.deleted ?? false) - Number(first.record.deleted ?? false),
    );
  for (let start = 0; start < changes.length; start += UPLOAD_BATCH_SIZE) {
    await pushBatch(context, changes.slice(start, start + UPLOAD_BATCH_SIZE));
  }
}
