/** A write can become visible this long after a write with a later `syncedAt`. */
export const OVERLAP_MS = 5000;

export function getCursorName(collection) {
  return `cursor/${collection}`;
}

function getStartPosition(cursor) {
  if (!cursor || cursor.isSettled) {
    return cursor?.position ?? null;
  }
  return { ...cursor.position, seconds: cursor.position.seconds - OVERLAP_MS / 1000 };
}

function isSamePosition(first, second) {
  return (
    first.id === second.id &&
    first.seconds === second.seconds &&
    first.nanoseconds === second.nanoseconds
  );
}

/**
 * Merges the rows changed since the stored cursor, a page at a time, and returns whether the
 * cursor is settled. An unsettled cursor re-reads the overlap. It settles once a pull that starts
 * OVERLAP_MS later finds nothing newer, so a launch with no changes re-reads no row.
 */
export async function pullCollection({ store, remote, collection, getNowMs, onPage }) {
  const cursorName = getCursorName(collection);
  const cursor = store.getValue(cursorName);
  const startedAtMs = getNowMs();
  const isAlreadyStored = (record) => {
    const entry = store.getEntry(collection, record.id);
    return entry?.record.updatedAt === record.updatedAt && !entry.isPending;
  };

  let position = getStartPosition(cursor);
  let lastPosition = null;
  let hasMore = true;
  while (hasMore) {
    const page = await remote.fetchChanges(store.userId, collection, { position, isAlreadyStored });
    await store.mergeRemoteRecords(collection, page.records);
    onPage(page.records.length);
    hasMore = page.hasMore;
    position = page.lastPosition;
    lastPosition = page.lastPosition ?? lastPosition;
    if (hasMore) {
      await store.setValue(cursorName, { position, observedAtMs: getNowMs(), isSettled: false });
    }
  }

  if (lastPosition && !(cursor && isSamePosition(lastPosition, cursor.position))) {
    const observedAtMs = getNowMs();
    await store.setValue(cursorName, { position: lastPosition, observedAtMs, isSettled: false });
    return false;
  }
  if (!cursor || cursor.isSettled) {
    return true;
  }
  // The absolute value lets the cursor settle after the clock is set back.
  const isSettled = Math.abs(startedAtMs - cursor.observedAtMs) >= OVERLAP_MS;
  await store.setValue(cursorName, { ...cursor, isSettled });
  return isSettled;
}
