import { readFileSync } from 'node:fs';

import { USER_COLLECTIONS } from '@baulkline/domain';
import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore/lite';

import { adminFirestore, writeDocuments } from '../../dev/emulatorAdmin.js';

import { commitDocuments, connectAs, createUserId, getOutcome } from './rulesClient.js';
import { createSyncedDocuments, createValidDocuments } from './validDocuments.js';

// `isEditor` is the role in the caller's stored profile. A caller without it has no profile yet.
// The server bypasses the rules, and proves that a request which every client is refused is valid.
const CALLERS = {
  owner: { isOwner: true },
  otherUser: { isEditor: false },
  anonymous: { connect: () => connectAs(null) },
  unverified: { isOwner: true, connect: (userId) => connectAs(userId, { email_verified: false }) },
  editor: { isOwner: true, isEditor: true },
  otherEditor: { isEditor: true },
  revokedEditor: { isOwner: true, isEditor: false },
  server: { connect: () => adminFirestore },
};

const OWNERS = ['owner', 'editor', 'revokedEditor'];
const SYNCED_ROW = { get: OWNERS, list: OWNERS, create: OWNERS, update: OWNERS };

/** The clients that may run each operation. The tournament is a draft. */
const ALLOWED_CALLERS = {
  profiles: { get: OWNERS, create: ['owner'], update: ['owner', 'revokedEditor'] },
  plans: SYNCED_ROW,
  plannedSessions: SYNCED_ROW,
  drills: SYNCED_ROW,
  loggedSessions: SYNCED_ROW,
  sessionDrills: { ...SYNCED_ROW, delete: OWNERS },
  savedTournaments: SYNCED_ROW,
  tournamentPreparations: SYNCED_ROW,
  checkIns: SYNCED_ROW,
  breathingRuns: SYNCED_ROW,
  tournaments: {
    get: OWNERS,
    list: OWNERS,
    create: ['editor'],
    update: ['editor'],
    delete: ['editor'],
  },
  coachThreads: { get: OWNERS, list: OWNERS, delete: OWNERS },
  coachMessages: { get: OWNERS, list: OWNERS },
  aiUsage: { get: OWNERS },
  aiReports: { get: OWNERS, list: OWNERS, create: OWNERS },
  signInCodes: {},
  signInLimits: {},
  deletedAccounts: {},
};

const OPERATIONS = {
  get: (firestore, name, ownerId) =>
    getDoc(doc(firestore, createValidDocuments(name, ownerId)[0].path)),
  list(firestore, name, ownerId) {
    const ownerField = name === 'tournaments' ? 'editorId' : 'userId';
    return getDocs(query(collection(firestore, name), where(ownerField, '==', ownerId), limit(1)));
  },
  create: (firestore, name, ownerId) =>
    commitDocuments(firestore, createValidDocuments(name, ownerId, 1000)),
  update: (firestore, name, ownerId) =>
    commitDocuments(firestore, createValidDocuments(name, ownerId, 2000)),
  delete(firestore, name, ownerId) {
    const [{ path }] = createValidDocuments(name, ownerId);
    // A result is deleted in the commit that takes it out of its session.
    const session =
      name === 'sessionDrills' ? createValidDocuments('loggedSessions', ownerId, 2000) : [];
    return commitDocuments(firestore, [{ path, data: null }, ...session]);
  },
};

async function runOperation(name, operation, { isOwner, isEditor, connect = connectAs }) {
  const callerId = createUserId();
  const ownerId = isOwner ? callerId : createUserId();
  await writeDocuments([
    ...(operation === 'create' ? [] : createValidDocuments(name, ownerId, 1000)),
    ...(isEditor === undefined
      ? []
      : createSyncedDocuments('profiles', callerId, { isEditor, city: 'Sheffield' })),
  ]);
  return getOutcome(OPERATIONS[operation](connect(callerId), name, ownerId));
}

describe.each(Object.keys(ALLOWED_CALLERS))('%s', (name) => {
  test.each(Object.keys(OPERATIONS))(
    '%s is accepted only from the listed callers',
    async (operation) => {
      const callerNames = Object.keys(CALLERS);

      const outcomes = await Promise.all(
        callerNames.map((caller) => runOperation(name, operation, CALLERS[caller])),
      );

      const acceptedCallers = callerNames.filter((_, index) => outcomes[index] === 'accepted');
      expect(acceptedCallers).toEqual([...(ALLOWED_CALLERS[name][operation] ?? []), 'server']);
    },
  );
});

describe('coverage', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const matchedCollections = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(
    (match) => match[1],
  );

  test('the table holds every collection of firestore.rules', () => {
    expect(matchedCollections).toContain('loggedSessions');
    expect(matchedCollections.filter((name) => !(name in ALLOWED_CALLERS))).toEqual([]);
  });

  test('account deletion covers every collection of firestore.rules', () => {
    // deleteAccount handles these two by name: it deletes the profile and keeps the tournaments.
    const handledCollections = [...USER_COLLECTIONS, 'profiles', 'tournaments'];

    expect(matchedCollections.filter((name) => !handledCollections.includes(name))).toEqual([]);
  });
});
