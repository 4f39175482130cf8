import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { readDocument } from '../../dev/emulatorAdmin.js';
import { adminApp } from '../../test/support/createTestFunctions.js';

import { runWithAiUsage } from './aiUsage.js';

function createRunner(now = '2026-07-15T12:00Z', timeZone = 'Europe/Warsaw') {
  const userId = randomUUID();
  const dependencies = { firestore: getFirestore(adminApp), getNowMs: () => Date.parse(now) };
  return {
    run: (action = () => 'done') =>
      runWithAiUsage({ userId, counter: 'planCount', timeZone }, dependencies, action),
    readUsage: () => readDocument(`aiUsage/${userId}`),
  };
}

test('runs exactly 10 of 15 concurrent calls', async () => {
  const { run } = createRunner();

  const outcomes = await Promise.allSettled(Array.from({ length: 15 }, () => run()));

  const reasons = outcomes.flatMap(({ reason }) => reason?.details.reason ?? []);
  expect(reasons).toEqual(Array(5).fill('daily-limit'));
});

test('charges only the named counter', async () => {
  const { run, readUsage } = createRunner();

  await run();

  expect(await readUsage()).toMatchObject({ count: 0, planCount: 1, pepTalkCount: 0 });
});

test('refunds a failed action', async () => {
  const { run, readUsage } = createRunner();

  await expect(run(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await readUsage()).toMatchObject({ planCount: 0 });
});

test.each([
  ['2026-07-15T00:30+02:00', 'Europe/Warsaw', '2026-07-15', '2026-07-16T00:00+02:00'],
  ['2026-10-25T00:30+02:00', 'Europe/Warsaw', '2026-10-25', '2026-10-26T00:00+01:00'],
  ['2026-03-29T00:30Z', 'Europe/London', '2026-03-29', '2026-03-30T00:00+01:00'],
])('at %s in %s, the day %s ends at %s', async (now, timeZone, day, expectedReset) => {
  const { run, readUsage } = createRunner(now, timeZone);

  await run();

  expect(await readUsage()).toMatchObject({ day, resetsAt: Date.parse(expectedReset) });
});
