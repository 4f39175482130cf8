import { createFakePushService } from '../../../../test/fakes/createFakePushService.js';
import { createI18n } from '../../../i18n/createI18n.js';

import { reconcileReminders } from './reconcileReminders.js';

const RECORD = {
  id: 'player_open',
  tournamentId: 'open',
  tournament: { name: 'Winter Open', venue: '', city: 'Łódź', startDate: '2099-11-14' },
};

function reconcile(push, { language = 'en', isGranted = true } = {}) {
  return reconcileReminders({ push, records: [RECORD], isGranted, t: createI18n(language).t });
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
