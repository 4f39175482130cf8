import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { readRows, writeDocuments } from '../../dev/emulatorAdmin.js';
import { createThreadDocuments } from '../../dev/seed/createSampleConversations.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { adminApp } from '../../test/support/createTestFunctions.js';

import { deleteThreadMessages } from './deleteThreadMessages.js';

const UPDATED_AT_MS = 1_000_000;

async function writeThread(userId, key, questionCount, updatedAt = UPDATED_AT_MS) {
  const questions = Array(questionCount).fill('How do I stun?');
  await writeDocuments(createThreadDocuments({ userId, key, questions, updatedAt }));
}

function runTrigger(userId, key) {
  const data = () => ({ userId, updatedAt: Timestamp.fromMillis(UPDATED_AT_MS) });
  return deleteThreadMessages(
    { id: `${userId}-${key}`, data },
    { firestore: getFirestore(adminApp) },
  );
}

test('deletes more than one batch of messages, and none of another thread', async () => {
  const { userId } = await createTestAccount();
  await writeThread(userId, 'deleted', 201);
  await writeThread(userId, 'kept', 1);

  await runTrigger(userId, 'deleted');

  const threadIds = (await readRows('coachMessages', userId)).map(({ threadId }) => threadId);
  expect(threadIds).toEqual([`${userId}-kept`, `${userId}-kept`]);
});

test('keeps the messages of a later thread with the same id', async () => {
  const { userId } = await createTestAccount();
  await writeThread(userId, 'reused', 1, UPDATED_AT_MS + 1000);

  await runTrigger(userId, 'reused');

  expect(await readRows('coachMessages', userId)).toHaveLength(2);
});
