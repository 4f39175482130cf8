import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { writeDocuments } from '../../dev/emulatorAdmin.js';
import { toDocuments } from '../../src/services/firestoreDocuments.js';

import { commitDocuments, connectAs, createUserId, getOutcome } from './rulesClient.js';
import {
  createSyncedDocuments,
  createValidDocuments,
  LISTING,
  PLANNED_DRILL,
  RESULT,
  SYNCED_FIELDS,
} from './validDocuments.js';

let userId;
let firestore;

beforeEach(() => {
  userId = createUserId();
  firestore = connectAs(userId);
});

const tryCommit = (documents) => getOutcome(commitDocuments(firestore, documents));
const trySave = (name, fields) => tryCommit(createSyncedDocuments(name, userId, fields));
const tryGet = (client, path) => getOutcome(getDoc(doc(client, path)));

describe.each(Object.keys(SYNCED_FIELDS))('%s', (name) => {
  test('refuses a version that is not later than the stored one', async () => {
    await trySave(name, { updatedAt: 2000 });

    expect(await trySave(name, { updatedAt: 1999 })).toBe('refused');
    expect(await trySave(name, { updatedAt: 2000 })).toBe('refused');
    expect(await trySave(name, { updatedAt: 2001 })).toBe('accepted');
  });

  test('accepts a tombstone only without other fields', async () => {
    const tombstone = { id: `${userId}_row`, updatedAt: 2000, isDeleted: true };

    expect(await trySave(name, tombstone)).toBe('refused');
    expect(await tryCommit(toDocuments(userId, name, tombstone))).toBe('accepted');
  });

  test('refuses writes with the token of a deleted account', async () => {
    expect(await trySave(name, { updatedAt: 1000 })).toBe('accepted');
    await writeDocuments(createValidDocuments('deletedAccounts', userId));

    expect(await trySave(name, { updatedAt: 2000 })).toBe('refused');
  });
});

describe('row ownership', () => {
  test('refuses to take over the row of another user', async () => {
    const id = createUserId();
    await writeDocuments(createSyncedDocuments('drills', createUserId(), { id }));

    expect(await trySave('drills', { id, updatedAt: 2000 })).toBe('refused');
    expect(await trySave('drills', { id: createUserId(), updatedAt: 2000 })).toBe('accepted');
  });

  test('reserves a scoped id for the user that it names', async () => {
    expect(await trySave('drills', { id: `${createUserId()}_stun` })).toBe('refused');
    expect(await trySave('drills', { id: `${userId}_stun` })).toBe('accepted');
  });

  test('does not reveal whether another user has saved a tournament', async () => {
    expect(await tryGet(firestore, `savedTournaments/${createUserId()}_open`)).toBe('refused');
    expect(await tryGet(firestore, `savedTournaments/${userId}_open`)).toBe('accepted');
  });

  test('refuses a result that is written without its session', async () => {
    const [result, session] = createValidDocuments('sessionDrills', userId, 1000);

    expect(await tryCommit([result, session])).toBe('accepted');
    expect(await tryCommit([result])).toBe('refused');
  });
});

describe('profiles', () => {
  test.each([false, true])('keeps a stored isEditor of %s', async (isEditor) => {
    await writeDocuments(createSyncedDocuments('profiles', userId, { isEditor }));

    expect(await trySave('profiles', { updatedAt: 2000, isEditor: !isEditor })).toBe('refused');
    expect(await trySave('profiles', { updatedAt: 2000, isEditor })).toBe('accepted');
  });

  test('accepts only online fields without a later updatedAt', async () => {
    await trySave('profiles');
    const tryUpdate = (fields) =>
      getOutcome(
        updateDoc(doc(firestore, 'profiles', userId), { ...fields, syncedAt: serverTimestamp() }),
      );

    expect(await tryUpdate({ city: 'Kalisz' })).toBe('refused');
    expect(await tryUpdate({ activePlanId: 'plan' })).toBe('accepted');
  });
});

describe('the largest valid commits', () => {
  test('accepts a session with 20 results', async () => {
    expect(
      await trySave('loggedSessions', { results: Array(20).fill(RESULT), notes: 'ż'.repeat(2000) }),
    ).toBe('accepted');
  });

  test('accepts a plan with 30 sessions of 6 drills', async () => {
    const sessions = Array.from({ length: 30 }, (_, index) =>
      createSyncedDocuments('plannedSessions', userId, {
        id: createUserId(),
        dayIndex: index + 1,
        drills: Array(6).fill(PLANNED_DRILL),
      }),
    );

    expect(await tryCommit([...createSyncedDocuments('plans', userId), ...sessions.flat()])).toBe(
      'accepted',
    );
  });
});

describe('tournaments', () => {
  const createListing = (fields) => ({
    path: `tournaments/${userId}`,
    data: { ...LISTING, editorId: userId, updatedAt: serverTimestamp(), ...fields },
  });

  beforeEach(() =>
    writeDocuments([
      ...createSyncedDocuments('profiles', userId, { isEditor: true }),
      createListing(),
    ]),
  );

  test('lets anyone list published tournaments only', async () => {
    const tryList = (status) =>
      getOutcome(
        getDocs(
          query(
            collection(connectAs(null), 'tournaments'),
            where('status', '==', status),
            where('editorId', '==', userId),
          ),
        ),
      );

    expect(await Promise.all(['published', 'draft', 'withdrawn'].map(tryList))).toEqual([
      'accepted',
      'refused',
      'refused',
    ]);
  });

  test('shows a withdrawn tournament only to a player who saved it', async () => {
    const playerId = createUserId();
    await tryCommit([createListing({ status: 'withdrawn' })]);
    expect(await tryGet(connectAs(playerId), `tournaments/${userId}`)).toBe('refused');

    await writeDocuments(
      createSyncedDocuments('savedTournaments', playerId, { id: `${playerId}_${userId}` }),
    );

    expect(await tryGet(connectAs(playerId), `tournaments/${userId}`)).toBe('accepted');
  });

  test('keeps editorId', async () => {
    expect(await tryCommit([createListing({ editorId: createUserId() })])).toBe('refused');
    expect(await tryCommit([createListing({ name: 'Renamed' })])).toBe('accepted');
  });

  test('lets a published tournament be withdrawn, but not deleted or made a draft', async () => {
    expect(await tryCommit([{ ...createListing(), data: null }])).toBe('refused');
    expect(await tryCommit([createListing({ status: 'draft' })])).toBe('refused');
    expect(await tryCommit([createListing({ status: 'withdrawn' })])).toBe('accepted');
  });
});
