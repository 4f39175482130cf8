import { addCalendarDays } from '@baulkline/domain';

import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { test } from '../support/browserTest.js';
import { createCheckIn, createResult, createSession } from '../support/progressRecords.js';

function createRecords(seed) {
  const checkIns = [5, 4, 6, 7, 5, 8, 7].map((score, index) =>
    createCheckIn(addCalendarDays(seed.today, index * 4 - 24), score),
  );
  return { ...createSampleTraining(seed), checkIns };
}

function scrollToHeading(app, key) {
  return app
    .getControl(app.t(key), 'heading')
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('three months of training', async ({ app, capture, page }) => {
  await app.openHome({ createRecords });
  await app.openTab('Progress');
  await capture('01-overview');
  await page.getByRole('img', { name: app.t('progress.successRate') }).click();
  await capture('02-touched-point');
  await scrollToHeading(app, 'progress.bySkill');
  await capture('03-skills');
  await page.getByRole('img', { name: app.t('progress.checkIns') }).click();
  await scrollToHeading(app, 'progress.confidence');
  await capture('04-confidence');
  await scrollToHeading(app, 'progress.thisWeek');
  await capture('05-week-and-drills');
  await scrollToHeading(app, 'progress.history');
  await capture('06-recent-sessions');
  await app.press(new RegExp(app.t('progress.allSessions')));
  await capture('07-all-sessions');
  await app.press(app.t('common.back'));
  await app.press(app.t('common.days', { count: 90 }), 'radio');
  await capture('08-ninety-days');
  await app.press(/\d (attempts|prób)/);
  await capture('09-drill');
});

test('one session', async ({ app, capture }) => {
  await app.openHome({
    createRecords: ({ today }) => ({
      loggedSessions: [
        createSession(addCalendarDays(today, -9), { results: [createResult(13, 20)] }),
      ],
    }),
  });
  await app.openTab('Progress');
  await capture('10-one-session');
  await scrollToHeading(app, 'progress.bySkill');
  await capture('11-one-skill-no-break');
  await app.press(app.t('common.days', { count: 7 }), 'radio');
  await capture('12-empty-period');
});

test('no sessions, then one logged offline', async ({ app, capture, context }) => {
  await app.openHome();
  await app.openTab('Progress');
  await capture('13-empty');
  await context.setOffline(true);
  await app.press(app.t('progress.logSession'));
  await app.press(app.t('sessions.save'));
  await app.getText(app.t('progress.noAttempts')).waitFor();
  await capture('14-no-drills');
  await scrollToHeading(app, 'progress.history');
  await capture('15-not-synced');
});
