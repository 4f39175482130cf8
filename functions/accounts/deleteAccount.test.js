import { USER_COLLECTIONS } from '@baulkline/domain';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';

import { readDocument, readRows, writeDocuments } from '../../dev/emulatorAdmin.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';
import { adminApp, createTestFunctions } from '../../test/support/createTestFunctions.js';

jest.mock('firebase-functions/logger');

const NOW_SECONDS = Date.UTC(2027, 0, 10) / 1000;
const callFunction = createTestFunctions({ getNowMs: () => NOW_SECONDS * 1000 });

afterEach(() => jest.restoreAllMocks());

function deleteAccount(account, { signInAgeSeconds = 0 } = {}) {
  const token = { auth_time: NOW_SECONDS - signInAgeSeconds };
  return callFunction('deleteAccount', { account, token });
}

async function createAccountWithRows() {
  const account = await createTestAccount();
  const { userId } = account;
  await writeDocuments(
    USER_COLLECTIONS.map((name) => ({ path: `${name}/${userId}`, data: { userId } })),
  );
  return account;
}

async function readRemainingData({ userId }) {
  const rows = await Promise.all(USER_COLLECTIONS.map((name) => readRows(name, userId)));
  const { users } = await getAuth(adminApp).getUsers([{ uid: userId }]);
  return {
    rowCount: rows.flat().length,
    hasProfile: (await readDocument(`profiles/${userId}`)) !== null,
    hasUser: users.length > 0,
  };
}

const NO_DATA = { rowCount: 0, hasProfile: false, hasUser: false };
const ALL_DATA = { rowCount: USER_COLLECTIONS.length, hasProfile: true, hasUser: true };

async function failDeletionMidway(account) {
  const { commit } = WriteBatch.prototype;
  // The marker and the first collection are committed; the second collection fails.
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error('UNAVAILABLE'));
  await expect(deleteAccount(account)).rejects.toMatchObject({ code: 'internal' });
}

test('deletes the rows of every collection, the profile and the user', async () => {
  const account = await createAccountWithRows();

  await deleteAccount(account);

  expect(await readRemainingData(account)).toEqual(NO_DATA);
});

test('keeps the data of other users', async () => {
  const otherAccount = await createAccountWithRows();

  await deleteAccount(await createAccountWithRows());

  expect(await readRemainingData(otherAccount)).toEqual(ALL_DATA);
});

test('deletes more rows than fit in one batch', async () => {
  const account = await createTestAccount();
  const { userId } = account;
  await writeDocuments(
    Array.from({ length: 501 }, (_, index) => ({
      path: `sessionDrills/${userId}.${index}`,
      data: { userId },
    })),
  );

  await deleteAccount(account);

  expect(await readRemainingData(account)).toEqual(NO_DATA);
});

test('keeps an editor’s tournaments with editorId null', async () => {
  const account = await createTestAccount();
  const path = `tournaments/${account.userId}`;
  const listing = { name: 'Winter Open', status: 'withdrawn' };
  await writeDocuments([{ path, data: { ...listing, editorId: account.userId } }]);

  await deleteAccount(account);

  expect(await readDocument(path)).toMatchObject({ ...listing, editorId: null });
});

test('deletes nothing when the sign-in is more than 5 minutes old', async () => {
  const account = await createAccountWithRows();

  await expect(deleteAccount(account, { signInAgeSeconds: 301 })).rejects.toMatchObject({
    details: { reason: 'recent-sign-in-required' },
  });
  expect(await readRemainingData(account)).toEqual(ALL_DATA);
});

test('keeps the profile and the user after a failure midway', async () => {
  const account = await createAccountWithRows();

  await failDeletionMidway(account);

  expect(await readRemainingData(account)).toEqual({
    ...ALL_DATA,
    rowCount: ALL_DATA.rowCount - 1,
  });
});

test('a retry completes a failed deletion without a new sign-in', async () => {
  const account = await createAccountWithRows();
  await failDeletionMidway(account);

  await deleteAccount(account, { signInAgeSeconds: 3000 });

  expect(await readRemainingData(account)).toEqual(NO_DATA);
});

test('a repeat of a completed deletion succeeds', async () => {
  const account = await createTestAccount();
  await deleteAccount(account);

  await expect(deleteAccount(account)).resolves.toEqual({});
});

test('a token that is still valid cannot write rows back', async () => {
  const account = await createTestAccount();
  const client = await createTestClient(account);
  const run = { pattern: 'box', seconds: 64, createdAt: 1, updatedAt: 1, isDeleted: false };
  const pushRun = (name) =>
    client.syncRemote.pushRecord(account.userId, 'breathingRuns', {
      ...run,
      id: `${account.userId}-${name}`,
    });
  await pushRun('before');

  await deleteAccount(account);

  await expect(pushRun('after')).rejects.toMatchObject({ code: 'permission-denied' });
  await client.close();
});
