import { randomUUID } from 'node:crypto';

import { MAX_IMPORT_ROWS } from '@baulkline/domain';

import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';
import {
  createListingFields,
  deleteEditorListings,
  EDITOR_PROFILE,
} from '../../test/support/listingDocuments.js';

let editorId;
let client;
let repository;

beforeEach(async () => {
  const account = await createTestAccount({ profile: EDITOR_PROFILE });
  editorId = account.userId;
  client = await createTestClient(account);
  repository = client.listingRepository;
});

afterEach(async () => {
  await deleteEditorListings(editorId);
  await client.close();
});

const createDraft = (fields) => ({ id: randomUUID(), ...createListingFields(fields) });

test('saves the largest import in one batch', async () => {
  await repository.createListings(editorId, Array.from({ length: MAX_IMPORT_ROWS }, createDraft));

  expect(await repository.fetchListings(editorId)).toHaveLength(MAX_IMPORT_ROWS);
});

test('saves nothing when one listing of a batch is refused', async () => {
  const write = repository.createListings(editorId, [createDraft(), createDraft({ name: '' })]);

  await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await repository.fetchListings(editorId)).toEqual([]);
});

test('repeating a save adds no copy', async () => {
  const drafts = [createDraft()];
  await repository.createListings(editorId, drafts);

  await repository.createListings(editorId, drafts);

  expect(await repository.fetchListings(editorId)).toHaveLength(1);
});

test('an edit keeps the stored status', async () => {
  const listing = createDraft({ status: 'withdrawn' });
  await repository.createListings(editorId, [listing]);

  await repository.updateListings([listing.id], { name: 'Renamed' });

  expect(await repository.fetchListings(editorId)).toMatchObject([
    { name: 'Renamed', status: 'withdrawn' },
  ]);
});
