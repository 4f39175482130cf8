import { getReminderTime, listDueReminders } from '@baulkline/domain';

import { createFakePushService } from '../../../../test/fakes/createFakePushService.js';
import { createTranslator } from '../../../i18n/createTranslator.js';

import { reconcileReminders } from './reconcileReminders.js';

const RECORD = {
  id: 'player_open',
  tournamentId: 'open',
  tournament: { name: 'Winter Open', venue: '', city: 'Łódź', startDate: '2099-11-14' },
};

function reconcile(push, { language = 'en', isGranted = true } = {}) {
  return reconcileReminders({
    push,
    records: [RECORD],
    dueRecords: [],
    isGranted,
    t: createTranslator(language).t,
  });
}

test('a second run makes no call', async () => {
  const push = createFakePushService();

  await reconcile(push);
  await reconcile(push);

  expect(push.calls).toMatchObject([{ method: 'schedule', title: 'Winter Open is tomorrow' }]);
});

test('rewrites a reminder in the new language', async () => {
  const push = createFakePushService();
  await reconcile(push);

  await reconcile(push, { language: 'pl' });

  expect(await push.listScheduled()).toMatchObject([{ title: 'Już jutro: Winter Open' }]);
});

test('cancels a reminder of another account', async () => {
  const push = createFakePushService();
  await push.schedule(Date.now(), 'Other', { id: 'other_open' });

  await reconcile(push);

  expect(await push.listScheduled()).toMatchObject([{ id: 'player_open' }]);
});

test('schedules nothing without the permission', async () => {
  const push = createFakePushService();

  await reconcile(push, { isGranted: false });

  expect(push.calls).toEqual([]);
});

test.each([
  ['is kept while its reminder is on', true, 'published', 1],
  ['is cancelled once its reminder is off', false, 'published', 0],
  ['is cancelled once its tournament is withdrawn', true, 'withdrawn', 0],
])('a notification that is five minutes late %s', async (_, reminder, status, expectedCount) => {
  const push = createFakePushService();
  await reconcile(push);
  const record = { ...RECORD, reminder, tournament: { ...RECORD.tournament, status } };
  const dueRecords = listDueReminders([record], getReminderTime(record.tournament) + 5 * 60_000);

  await reconcileReminders({ push, records: [], dueRecords, isGranted: true });

  expect(await push.listScheduled()).toHaveLength(expectedCount);
});
