import { doc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { createCoachRequest } from '../../test/support/createCoachRequest.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';

const REFUSAL = { code: 'permission-denied' };
const request = createCoachRequest();
const { threadId } = request;

let owner;
let other;
let userId;
let firstResult;

beforeAll(async () => {
  const account = await createTestAccount();
  userId = account.userId;
  owner = await createTestClient(account);
  other = await createTestClient(await createTestAccount());
  firstResult = await owner.callables.call('coachSend', request);
});

afterAll(() => Promise.all([owner.close(), other.close()]));

test('coachSend answers a call that does not stream', () => {
  expect(firstResult).toMatchObject({
    text: expect.stringContaining('Fake coach'),
    remainingMessageCount: 29,
  });
});

test('the streamed chunks add up to the result', async () => {
  const chunks = [];

  const { text } = await other.callables.stream('coachSend', createCoachRequest(), {
    onChunk: (chunk) => chunks.push(chunk),
  });

  expect(chunks.length).toBeGreaterThan(1);
  expect(chunks.join('')).toBe(text);
});

describe.each([
  ['fetchThreadPage', {}, { rows: [{ id: threadId }] }],
  ['fetchMessagePage', { threadId }, { rows: [{ role: 'assistant' }, { role: 'user' }] }],
])('%s', (method, options, expectedPage) => {
  test('returns the rows of the owner', async () => {
    await expect(owner.coachRepository[method]({ ...options, userId })).resolves.toMatchObject(
      expectedPage,
    );
  });

  test('is refused to another user', async () => {
    await expect(other.coachRepository[method]({ ...options, userId })).rejects.toMatchObject(
      REFUSAL,
    );
  });
});

test('only the owner reads aiUsage', async () => {
  await expect(owner.coachRepository.fetchUsage(userId)).resolves.toMatchObject({ count: 1 });
  await expect(other.coachRepository.fetchUsage(userId)).rejects.toMatchObject(REFUSAL);
});

test('the owner cannot write aiUsage', async () => {
  const reference = doc(owner.firebase.firestore, 'aiUsage', userId);

  await expect(updateDoc(reference, { count: 0 })).rejects.toMatchObject(REFUSAL);
});

test('the owner cannot write a message', async () => {
  const reference = doc(owner.firebase.firestore, 'coachMessages', `${userId}_own_assistant`);
  const message = { userId, threadId, role: 'assistant', text: 'Well played.' };

  await expect(setDoc(reference, message)).rejects.toMatchObject(REFUSAL);
});

test('another user cannot delete a thread', async () => {
  await other.coachRepository.deleteThread(threadId);

  expect((await owner.coachRepository.fetchThreadPage({ userId })).rows).toHaveLength(1);
});
