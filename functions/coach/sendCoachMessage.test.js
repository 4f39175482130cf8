import { randomUUID } from 'node:crypto';

import { INJURY_NOTICES } from '@baulkline/domain';
import { getFirestore } from 'firebase-admin/firestore';

import { readDocument, writeDocuments } from '../../dev/emulatorAdmin.js';
import { createThreadDocuments } from '../../dev/seed/createSampleConversations.js';
import { createCoachSender } from '../../test/support/createCoachSender.js';
import { adminApp } from '../../test/support/createTestFunctions.js';
import { createModelFailure } from '../ai/createModelFailure.js';

const firestore = getFirestore(adminApp);
const INJURY_QUESTION = 'My shoulder hurts when I cue';

describe('a reply', () => {
  test('streams in chunks and then resolves', async () => {
    const { send, chunks } = await createCoachSender();

    const result = await send();

    expect(chunks).toEqual(['Stay ', 'down.']);
    expect(result).toEqual({
      text: 'Stay down.',
      hasInjuryNotice: false,
      remainingMessageCount: 29,
    });
  });

  test('is stored after its question', async () => {
    const { send, readMessages } = await createCoachSender();

    await send({ text: '  How do I stun?\n' });

    expect(await readMessages()).toMatchObject([
      { role: 'user', text: 'How do I stun?' },
      { role: 'assistant', text: 'Stay down.' },
    ]);
  });

  test('leaves the title and topic that the first question gave the thread', async () => {
    const { send, readThreads } = await createCoachSender();
    const threadId = randomUUID();

    await send({ threadId, text: 'First question', context: { topic: 'tactics' } });
    await send({ threadId, text: 'Second question', context: { topic: 'general' } });

    expect(await readThreads()).toMatchObject([{ title: 'First question', topic: 'tactics' }]);
  });

  test('fails when the model never stops', async () => {
    const { send, streamCoachReply } = await createCoachSender();
    streamCoachReply.mockImplementation(async function* () {
      for (;;) {
        yield 'again '.repeat(100);
      }
    });

    await expect(send()).rejects.toMatchObject({ details: { reason: 'model-unavailable' } });
  });
});

describe('a request', () => {
  test('accepts text of 1,000 characters', async () => {
    const { send } = await createCoachSender();

    await expect(send({ text: 'a'.repeat(1000) })).resolves.toMatchObject({ text: 'Stay down.' });
  });

  test.each([
    ['blank text', { text: ' \n ' }],
    ['text of 1,001 characters', { text: 'a'.repeat(1001) }],
    ['a long activePlanSummary', { context: { activePlanSummary: 'a'.repeat(501) } }],
    ['text in recentStats', { context: { recentStats: { successRate: 'high' } } }],
    ['an unknown timeZone', { context: { timeZone: 'Europe/Nowhere' } }],
  ])('is refused with %s', async (_, fields) => {
    const { send } = await createCoachSender();

    await expect(send(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('is refused without consent', async () => {
    const { send, streamCoachReply } = await createCoachSender({ profile: { aiConsentAt: null } });

    await expect(send()).rejects.toMatchObject({ details: { reason: 'consent-required' } });
    expect(streamCoachReply).not.toHaveBeenCalled();
  });

  test('is refused, free of charge, for the threadId of another user', async () => {
    const [owner, other] = await Promise.all([createCoachSender(), createCoachSender()]);
    const threadId = randomUUID();
    await owner.send({ threadId });

    await expect(other.send({ threadId })).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await other.readCount()).toBe(0);
  });
});

describe('the model request', () => {
  test('holds the last 20 messages in order', async () => {
    const { send, userId, streamCoachReply } = await createCoachSender();
    const questions = Array.from({ length: 15 }, (_, index) => `Question ${index + 1}`);
    await writeDocuments(
      createThreadDocuments({ userId, key: 'long', questions, updatedAt: 1000 }),
    );

    await send({ threadId: `${userId}-long`, text: 'Question 16' });

    const [{ messages }] = streamCoachReply.mock.lastCall;
    expect(messages).toHaveLength(20);
    expect([messages[1].text, messages[19].text]).toEqual(['Question 7', 'Question 16']);
  });

  test('holds no user id, e-mail address or unknown field', async () => {
    const { send, userId, email, streamCoachReply } = await createCoachSender();
    const threadId = randomUUID();
    const context = { activePlanSummary: `Plan for ${email}`, recentStats: { minutes: 5, userId } };

    await send({ threadId, text: `Write to ${email} about stun` });
    await send({ threadId, context });

    expect(JSON.stringify(streamCoachReply.mock.lastCall)).not.toMatch(
      new RegExp(`${userId}|${email}`),
    );
  });
});

describe('the injury notice', () => {
  test.each([
    ['en', INJURY_QUESTION],
    ['pl', 'boli mnie lokiec'],
  ])('ends the streamed and the stored reply in %s', async (language, text) => {
    const { send, chunks, readMessages } = await createCoachSender();
    const expected = { text: `Stay down.\n\n${INJURY_NOTICES[language]}`, hasInjuryNotice: true };

    await expect(send({ text, context: { language } })).resolves.toMatchObject(expected);

    expect(chunks.join('')).toBe(expected.text);
    expect((await readMessages())[1]).toMatchObject(expected);
  });

  test('follows a reply that is cut off', async () => {
    const { send, chunks, streamCoachReply } = await createCoachSender();
    streamCoachReply.mockImplementation(async function* () {
      yield 'Try a higher';
      throw createModelFailure('finish_reason is length');
    });

    await expect(send({ text: INJURY_QUESTION })).rejects.toThrow('length');

    expect(chunks.join('')).toBe(`Try a higher\n\n${INJURY_NOTICES.en}`);
  });

  test('appears once in the reply to a retry', async () => {
    const { send } = await createCoachSender();
    const request = { threadId: randomUUID(), messageId: randomUUID(), text: INJURY_QUESTION };
    const firstResult = await send(request);

    await expect(send(request)).resolves.toEqual(firstResult);
  });
});

describe('a deletion during the reply', () => {
  function runDuringReply(streamCoachReply, action) {
    streamCoachReply.mockImplementation(async function* () {
      yield 'Stay ';
      await action();
      yield 'down.';
    });
  }

  test('of the thread stores nothing', async () => {
    const { send, streamCoachReply, readThreads, readMessages } = await createCoachSender();
    const threadId = randomUUID();
    await send({ threadId });
    runDuringReply(streamCoachReply, () => firestore.doc(`coachThreads/${threadId}`).delete());

    await expect(send({ threadId, text: 'Late question' })).rejects.toMatchObject({
      details: { reason: 'thread-deleted' },
    });

    expect(await readThreads()).toEqual([]);
    expect((await readMessages()).map(({ text }) => text)).not.toContain('Late question');
  });

  test('of the account stores nothing', async () => {
    const { send, userId, streamCoachReply, readThreads, readMessages } = await createCoachSender();
    runDuringReply(streamCoachReply, async () => {
      await firestore.doc(`deletedAccounts/${userId}`).set({});
      await firestore.doc(`aiUsage/${userId}`).delete();
    });

    await expect(send()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect([...(await readThreads()), ...(await readMessages())]).toEqual([]);
    expect(await readDocument(`aiUsage/${userId}`)).toBeNull();
  });
});
