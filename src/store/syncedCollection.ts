import { useMemo } from 'react';
import type { StoreApi, UseBoundStore } from 'zustand';

import {
  adoptGuestChanges,
  createReplica,
  discardChange,
  dropConfirmedRecords,
  findRecord,
  listRecords,
  queueChange,
  type Replica,
  type SyncedRecord,
} from '@/sync/replica';

import { createPersistedStore } from './createPersistedStore';
import { useSessionStore } from './sessionStore';

export const GUEST_OWNER_ID = 'guest';

/** A user id or GUEST_OWNER_ID. Separate replicas keep one owner's data from reaching another. */
type OwnerId = string;

export interface SyncedCollection<Item> {
  useStore: UseBoundStore<StoreApi<{ replicas: Record<OwnerId, Replica<Item>> }>>;
  getKey(record: Item): string;
  /** `ownerId` defaults to the current owner, here and below. */
  getReplica(ownerId?: OwnerId): Replica<Item>;
  setReplica(replica: Replica<Item>, ownerId?: OwnerId): void;
  useReplica(ownerId?: OwnerId): Replica<Item>;
  useRecords(): Item[];
  useRecord(key: string): Item | undefined;
  /** Stores an edit or a deletion with the current time and queues it for upload. */
  saveRecord(record: Omit<Item, 'updatedAt'>): Item;
  adoptGuestRecords(): void;
  /** Removes a signed-out account's synced records and keeps its unsent edits. */
  releaseAccount(userId: string): void;
  removeAccount(userId: string): void;
}

function selectOwnerId({ user } = useSessionStore.getState()): OwnerId {
  return user?.id ?? GUEST_OWNER_ID;
}

export function createSyncedCollection<Item extends SyncedRecord>(
  name: string,
  getKey: (record: Item) => string,
): SyncedCollection<Item> {
  const emptyReplica = createReplica<Item>();
  const useStore = createPersistedStore<{ replicas: Record<OwnerId, Replica<Item>> }>({
    name,
    version: 1,
    initialState: { replicas: {} },
  });

  function getReplica(ownerId = selectOwnerId()): Replica<Item> {
    return useStore.getState().replicas[ownerId] ?? emptyReplica;
  }

  function setReplica(replica: Replica<Item>, ownerId = selectOwnerId()): void {
    useStore.setState(({ replicas }) => ({ replicas: { ...replicas, [ownerId]: replica } }));
  }

  function useReplica(ownerId?: OwnerId): Replica<Item> {
    const currentOwnerId = useSessionStore(selectOwnerId);
    return useStore(({ replicas }) => replicas[ownerId ?? currentOwnerId] ?? emptyReplica);
  }

  return {
    useStore,
    getKey,
    getReplica,
    setReplica,
    useReplica,

    useRecords() {
      const replica = useReplica();
      return useMemo(() => listRecords(replica), [replica]);
    },

    useRecord(key) {
      const ownerId = useSessionStore(selectOwnerId);
      return useStore(({ replicas }) => findRecord(replicas[ownerId] ?? emptyReplica, key));
    },

    saveRecord(fields) {
      const record = { ...fields, updatedAt: new Date().toISOString() } as Item;
      const key = getKey(record);
      // A guest's tombstone would delete the record of the account that adopts it.
      const isGuestDeletion = record.deleted && selectOwnerId() === GUEST_OWNER_ID;
      setReplica(
        isGuestDeletion ? discardChange(getReplica(), key) : queueChange(getReplica(), key, record),
      );
      return record;
    },

    adoptGuestRecords() {
      setReplica(adoptGuestChanges(getReplica(), getReplica(GUEST_OWNER_ID)));
      setReplica(emptyReplica, GUEST_OWNER_ID);
    },

    releaseAccount(userId) {
      setReplica(dropConfirmedRecords(getReplica(userId)), userId);
    },

    removeAccount(userId) {
      const { [userId]: _removed, ...replicas } = useStore.getState().replicas;
      useStore.setState({ replicas });
    },
  };
}
