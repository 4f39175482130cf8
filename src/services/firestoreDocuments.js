import { serverTimestamp, Timestamp } from 'firebase/firestore/lite';

// These profile fields change only online or on the server, so the outbox never overwrites them.
const ONLINE_PROFILE_FIELDS = ['isEditor', 'activePlanId', 'aiConsentAt', 'pushToken'];

export function pickOnlineFields(collection, record) {
  const fields = collection === 'profiles' ? ONLINE_PROFILE_FIELDS : [];
  return Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** A top-level field named `...At` is epoch milliseconds in the app and a Timestamp in Firestore. */
export function toDocumentFields(fields) {
  return mapValues(fields, (value, key) =>
    key.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

/** Returns a snapshot as a plain record with `id`, without the fields that only the server needs. */
export function fromSnapshot(snapshot) {
  const { userId, syncedAt, ...fields } = snapshot.data();
  const toPlainValue = (value) =>
    value instanceof Timestamp ? Math.round(value.toMillis()) : value;
  return { id: snapshot.id, ...mapValues(fields, toPlainValue) };
}

export function getSessionDrillId(loggedSessionId, position) {
  return `${loggedSessionId}.${position}`;
}

/**
 * Returns the `{ path, data }` documents that store a synced record. A logged session becomes
 * its own document and one `sessionDrills` document for each of its `results`.
 */
export function toDocuments(userId, collection, record) {
  const { id, results, ...fields } = record;
  const owner = collection === 'profiles' ? {} : { userId };
  const createDocument = (path, data) => ({
    path,
    data: { ...toDocumentFields(data), ...owner, syncedAt: serverTimestamp() },
  });
  if (!results) {
    return [createDocument(`${collection}/${id}`, fields)];
  }
  return [
    createDocument(`${collection}/${id}`, { ...fields, drillCount: results.length }),
    ...results.map((result, position) =>
      createDocument(`sessionDrills/${getSessionDrillId(id, position)}`, {
        ...result,
        loggedSessionId: id,
        position,
        updatedAt: record.updatedAt,
      }),
    ),
  ];
}
