import { pickOnlineFields } from '../services/firestoreDocuments.js';

// A local entry is `{ record, isPending }`. It is stored under one key, so a crash cannot
// separate a record from its outbox flag.

/** Returns the pending entry for a change. `updatedAt` increases even when the clock is wrong. */
export function createLocalVersion(previousEntry, change, nowMs) {
  const previous = previousEntry?.record;
  const updatedAt = Math.max(nowMs, (previous?.updatedAt ?? 0) + 1);
  if (change.isDeleted) {
    return { record: { id: change.id, updatedAt, isDeleted: true }, isPending: true };
  }
  const record = { createdAt: nowMs, ...previous, ...change, updatedAt, isDeleted: false };
  return { record, isPending: true };
}

/**
 * Returns the entry to keep after seeing the server's version; `localEntry` itself when nothing
 * changes. The later `updatedAt` wins, and the server wins a tie.
 */
export function mergeRemoteVersion(collection, localEntry, remoteRecord) {
  if (!localEntry || remoteRecord.updatedAt > localEntry.record.updatedAt) {
    return { record: remoteRecord, isPending: false };
  }
  if (remoteRecord.updatedAt === localEntry.record.updatedAt && localEntry.isPending) {
    return { record: remoteRecord, isPending: false };
  }
  const onlineFields = pickOnlineFields(collection, remoteRecord);
  const isUnchanged = Object.entries(onlineFields).every(
    ([field, value]) => localEntry.record[field] === value,
  );
  return isUnchanged
    ? localEntry
    : { ...localEntry, record: { ...localEntry.record, ...onlineFields } };
}
