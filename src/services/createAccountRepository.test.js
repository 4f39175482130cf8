import { USER_COLLECTIONS } from '@baulkline/domain';

import { writeDocuments } from '../../dev/emulatorAdmin.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';

/** Stores `createDocuments(userId)` for a new account and fetches that account's records. */
async function fetchRecordsOf(createDocuments) {
  const account = await createTestAccount();
  await writeDocuments(createDocuments(account.userId));
  const client = await createTestClient(account);
  return client.accountRepository.fetchUserRecords(account.userId).finally(client.close);
}

test('returns the profile, the listings and the rows of every collection', async () => {
  const records = await fetchRecordsOf((userId) => [
    ...USER_COLLECTIONS.map((name) => ({ path: `${name}/${userId}`, data: { userId } })),
    { path: `tournaments/${userId}`, data: { editorId: userId, status: 'draft' } },
  ]);

  const names = ['profiles', ...USER_COLLECTIONS, 'tournaments'];
  expect(names.filter((name) => records[name].length !== 1)).toEqual([]);
});

test('reads past the first page', async () => {
  const { checkIns } = await fetchRecordsOf((userId) =>
    Array.from({ length: 501 }, (_, index) => ({
      path: `checkIns/${userId}-${index}`,
      data: { userId },
    })),
  );

  expect(new Set(checkIns.map(({ id }) => id)).size).toBe(501);
});

test('omits tombstones', async () => {
  const { drills } = await fetchRecordsOf((userId) => [
    { path: `drills/${userId}`, data: { userId, isDeleted: true } },
  ]);

  expect(drills).toEqual([]);
});
