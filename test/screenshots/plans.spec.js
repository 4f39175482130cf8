import { addCalendarDays } from '@baulkline/domain';

import { createSamplePastPlans } from '../../dev/seed/createSamplePastPlans.js';
import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { test } from '../support/browserTest.js';

function pressMatching(page, text) {
  return page.getByRole('button', { name: text }).filter({ visible: true }).first().click();
}

/** The sample training, with a missed session, a target date and a mastered drill. */
function createRecords(seed) {
  const records = createSampleTraining({ ...seed, sessionCount: 12, dayCount: 28 });
  const [plan] = records.plans;
  plan.targetDate = addCalendarDays(plan.startDate, plan.lengthDays - 1);
  Object.assign(records.plannedSessions[2], { status: 'skipped', loggedSessionId: null });
  Object.assign(records.plannedSessions[3], { status: 'pending', loggedSessionId: null });
  const unplayedIds = [records.plannedSessions[2].id, records.plannedSessions[3].id];
  records.loggedSessions
    .filter(({ plannedSessionId }) => unplayedIds.includes(plannedSessionId))
    .forEach((session) => Object.assign(session, { plannedSessionId: null }));
  records.loggedSessions
    .flatMap(({ results }) => results)
    .filter(({ drillId }) => drillId === 'half-ball-blue')
    .forEach((result) => Object.assign(result, { successes: 17 }));
  return records;
}

test('generator states', async ({ app, capture, page, context }) => {
  await app.openHome();
  await app.openTab('Plans');
  await capture('01-empty');

  await app.press(app.t('plans.newPlan'));
  await app.typeInto(app.t('plans.generator.lengthDays'), '31');
  await capture('02-generator-capped');

  await context.setOffline(true);
  await capture('03-generator-offline');
  await context.setOffline(false);

  const routePromise = new Promise((resolve) => page.route('**/generatePlan', resolve));
  await app.press(app.t('plans.generator.generate'));
  await capture('04-generating');

  const error = { status: 'UNAVAILABLE', details: { reason: 'invalid-plan' } };
  await (await routePromise).fulfill({ status: 503, json: { error } });
  await app.getText(app.t('plans.failures.invalid-plan')).waitFor();
  await capture('05-generator-failed');
});

test('preview', async ({ app, capture, page, context }) => {
  await app.openHome({ createRecords });
  await app.openTab('Plans');
  await app.press(app.t('plans.newPlan'));
  await capture('06-generator-suggestion');

  await pressMatching(page, app.t('plans.generator.targetDate'));
  await app.press(app.t('common.nextMonth'));
  await page.getByRole('dialog').getByText('1', { exact: true }).click();
  await capture('07-generator-target');

  await app.press(app.t('plans.generator.generate'));
  await app.getText(app.t('plans.preview.title')).waitFor();
  await capture('08-preview');

  await pressMatching(page, app.t('plans.preview.swap'));
  await capture('09-preview-swapped');

  await app.press(app.t('common.back'));
  await capture('10-preview-discard');
  await app.press(app.t('plans.preview.keep'));

  await pressMatching(page, app.t('plans.preview.remove'));
  await context.setOffline(true);
  await capture('11-preview-removed-offline');
  await context.setOffline(false);

  await app.press(app.t('plans.preview.save'));
  await capture('12-preview-replace');

  await app.press(app.t('plans.preview.replace'));
  await app.getText(app.t('plans.preview.saved')).waitFor();
  await capture('13-saved');
});

test('active plan', async ({ app, capture, page }) => {
  await app.openHome({ createRecords });
  await app.openTab('Plans');
  await capture('14-list');

  await pressMatching(page, 'Long pots and break building');
  await capture('15-detail');

  await pressMatching(page, `, ${app.t('plans.dayStates.done')}`);
  await capture('16-detail-done');

  await pressMatching(page, `, ${app.t('plans.dayStates.skipped')}`);
  await capture('17-detail-skipped');

  await pressMatching(page, `, ${app.t('plans.dayStates.rest')}`);
  await capture('18-detail-rest');

  await app.press(app.t('plans.detail.showMissed'));
  await capture('19-detail-missed');

  await app.press(app.t('plans.detail.move'));
  await capture('20-move');
  await app.press(app.t('common.cancel'));

  await app.press(app.t('common.more'));
  await capture('21-menu');

  await app.press(app.t('plans.detail.archive'));
  await app.press(app.t('plans.detail.archiveConfirm'));
  await capture('22-detail-archived');

  await app.press(app.t('common.back'));
  await capture('23-list-no-active');
});

test('completed plan', async ({ app, capture, page }) => {
  await app.openHome({ createRecords: createSamplePastPlans });
  await app.openTab('Plans');
  await capture('24-list-last-completed');

  await pressMatching(page, 'Scoring from distance');
  await capture('25-detail-completed');
});
