import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { createCoachSender } from '../../test/support/createCoachSender.js';
import { adminApp } from '../../test/support/createTestFunctions.js';
import { createModelFailure } from '../ai/createModelFailure.js';

const WARSAW_MIDNIGHT_MS = Date.parse('2026-07-16T00:00+02:00');
const DAILY_LIMIT_FAILURE = { code: 'resource-exhausted', details: { reason: 'daily-limit' } };

const createIds = () => ({ threadId: randomUUID(), messageId: randomUUID() });

function createFailingReply(chunks) {
  return async function* () {
    yield* chunks;
    throw createModelFailure('status is 500');
  };
}

async function createSenderWithCount(count) {
  const sender = await createCoachSender();
  await sender.send();
  await getFirestore(adminApp).doc(`aiUsage/${sender.userId}`).update({ count });
  return sender;
}

describe('the daily limit', () => {
  test('answers exactly 30 of 40 concurrent sends to one thread', async () => {
    const { send, readCount, readMessages } = await createCoachSender();
    const threadId = randomUUID();

    const outcomes = await Promise.allSettled(Array.from({ length: 40 }, () => send({ threadId })));

    const reasons = outcomes.flatMap(({ reason }) => reason?.details.reason ?? []);
    expect(reasons).toEqual(Array(10).fill('daily-limit'));
    expect(await readCount()).toBe(30);
    expect(await readMessages()).toHaveLength(60);
  });

  test('holds until local midnight, and says when that is', async () => {
    const { send, clock } = await createSenderWithCount(30);
    clock.nowMs = WARSAW_MIDNIGHT_MS - 1;

    await expect(send()).rejects.toMatchObject({ details: { resetsAt: WARSAW_MIDNIGHT_MS } });
  });

  test('resets at local midnight', async () => {
    const { send, clock } = await createSenderWithCount(30);
    clock.nowMs = WARSAW_MIDNIGHT_MS;

    await expect(send()).resolves.toMatchObject({ remainingMessageCount: 29 });
  });

  test('does not reset for a timeZone where it is already tomorrow', async () => {
    const { send } = await createSenderWithCount(30);

    await expect(send({ context: { timeZone: 'Pacific/Kiritimati' } })).rejects.toMatchObject(
      DAILY_LIMIT_FAILURE,
    );
  });

  test('does not give a one-hour day to a timeZone where midnight is an hour later', async () => {
    const { send, clock } = await createSenderWithCount(30);
    const context = { timeZone: 'Europe/London' };
    clock.nowMs = WARSAW_MIDNIGHT_MS;
    await send({ context });
    clock.nowMs = Date.parse('2026-07-16T00:01+01:00');

    await expect(send({ context })).resolves.toMatchObject({ remainingMessageCount: 28 });
  });
});

describe('a failure', () => {
  test('before any text costs nothing and stores nothing', async () => {
    const { send, streamCoachReply, readCount, readThreads } = await createCoachSender();
    streamCoachReply.mockImplementation(createFailingReply([]));

    await expect(send()).rejects.toMatchObject({ details: { reason: 'model-unavailable' } });

    expect(await readCount()).toBe(0);
    expect(await readThreads()).toEqual([]);
  });

  test('after midnight is not refunded from the new day', async () => {
    const { send, streamCoachReply, clock, readCount } = await createCoachSender();
    streamCoachReply.mockImplementationOnce(async function* () {
      clock.nowMs = WARSAW_MIDNIGHT_MS;
      await send();
      yield* createFailingReply([])();
    });

    await expect(send()).rejects.toThrow('500');

    expect(await readCount()).toBe(1);
  });
});

describe('a retry with the same messageId', () => {
  test('returns the stored reply, even at the limit', async () => {
    const { send, streamCoachReply } = await createSenderWithCount(29);
    const ids = createIds();
    await send(ids);
    streamCoachReply.mockClear();

    await expect(send(ids)).resolves.toMatchObject({
      text: 'Stay down.',
      remainingMessageCount: 0,
    });
    expect(streamCoachReply).not.toHaveBeenCalled();
  });

  test('is answered, charged and stored once when ten run concurrently', async () => {
    const { send, streamCoachReply, readCount, readMessages } = await createCoachSender();
    const ids = createIds();

    const results = await Promise.all(Array.from({ length: 10 }, () => send(ids)));

    expect(results.map(({ text }) => text)).toEqual(Array(10).fill('Stay down.'));
    expect(streamCoachReply).toHaveBeenCalledTimes(1);
    expect(await readCount()).toBe(1);
    expect(await readMessages()).toHaveLength(2);
  });

  test.each([
    ['no text', []],
    ['partial text', ['Stay ']],
  ])('is charged once after a failure with %s', async (_, chunks) => {
    const { send, streamCoachReply, readCount } = await createCoachSender();
    const ids = createIds();
    streamCoachReply.mockImplementationOnce(createFailingReply(chunks));
    await expect(send(ids)).rejects.toThrow('500');

    await expect(send(ids)).resolves.toMatchObject({ text: 'Stay down.' });

    expect(await readCount()).toBe(1);
  });

  test('takes over the expired lease of a call that never ended', async () => {
    const { send, streamCoachReply, clock, readCount } = await createCoachSender();
    const ids = createIds();
    await new Promise((resolveStart) => {
      streamCoachReply.mockImplementationOnce(async function* () {
        resolveStart();
        yield await new Promise(() => {});
      });
      send(ids);
    });
    clock.nowMs += 120_000;

    await expect(send(ids)).resolves.toMatchObject({ text: 'Stay down.' });

    expect(await readCount()).toBe(1);
  });

  test('is charged again after three partial replies', async () => {
    const { send, streamCoachReply, readCount } = await createCoachSender();
    const ids = createIds();
    streamCoachReply.mockImplementation(createFailingReply(['Stay ']));

    for (let attempt = 1; attempt <= 4; attempt += 1) {
      await expect(send(ids)).rejects.toThrow('500');
    }

    expect(await readCount()).toBe(2);
  });
});
