import { DRILL_CATALOG } from '@baulkline/domain';

import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { expect, test } from '../support/browserTest.js';
import { createResult, createSession } from '../support/progressRecords.js';
import { createLoggedPlanRecords } from '../support/sessionRecords.js';

const SHOTS = [true, false, true, true, false, false, true, true, false, true];

function potBall(app, ball, points) {
  return app.press(app.t('sessions.potBall', { ball: app.t(`common.balls.${ball}`), points }));
}

async function scrollToText(app, text) {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
}

test('scoring a planned session', async ({ app, capture, context }) => {
  const { t } = app;
  await app.openHome({ createRecords: createSampleTraining });
  await app.press(t('home.start'));
  await capture('01-scoring-start');
  for (const isSuccess of SHOTS) {
    await app.press(t(isSuccess ? 'sessions.scoring.made' : 'sessions.scoring.missed'));
  }
  await capture('02-scoring');
  await app.press(t('sessions.scoring.position', { number: 1, total: 3 }));
  await capture('03-drill-menu');
  await app.press(t('common.cancel'));
  await app.press(t('sessions.scoring.next'));
  await app.press(t('sessions.scoring.made'));
  await capture('04-second-drill');

  await app.press(t('common.close'));
  await app.openTab('Progress');
  await app.getText(t('sessions.draft.kept')).waitFor({ state: 'hidden' });
  await capture('05-draft-offered');
  await app.press(t('progress.logSession'));
  await capture('06-draft-conflict');
  await app.press(t('sessions.draft.resumeSession'));

  await context.setOffline(true);
  await app.press(t('sessions.scoring.finish'));
  await capture('07-form-offline');
  await app.typeInto(t('sessions.highestBreak'), '150');
  await app.press(t('sessions.save'));
  await expect(app.getText(t('sessions.issues.highestBreak.max_value'))).toBeInViewport();
  await capture('08-break-error');
  for (let index = 0; index < 7; index += 1) {
    await potBall(app, 'red', 1);
    await (index % 3 === 1 ? potBall(app, 'pink', 6) : potBall(app, 'black', 7));
  }
  await scrollToText(app, t('sessions.breakHint'));
  await capture('09-break-balls');
  await app.typeInto(t('sessions.notes'), 'Head still on the long ones.');
  await capture('10-notes');
  await app.press(t('sessions.save'));
  await capture('11-personal-best');
});

test('free practice', async ({ app, capture }) => {
  const { t } = app;
  const name = 'Pink to the middle with the spider, from both sides of the table';
  await app.openHome({
    createRecords: ({ today }) => ({
      loggedSessions: [createSession(today, { results: [createResult(13, 20)] })],
    }),
  });
  await app.openTab('Progress');
  await app.press(t('progress.logSession'));
  await capture('12-empty-form');
  await app.press(t('sessions.addDrill'));
  await capture('13-picker');
  await app.press(DRILL_CATALOG[0].text[app.language].name);
  await app.typeInto(t('sessions.successes'), '12');
  await app.typeInto(t('sessions.attempts'), '1,5');
  await app.press(t('sessions.save'));
  await capture('14-count-error');

  await app.press(t('sessions.addDrill'));
  await app.typeInto(t('drills.search'), name);
  await capture('15-picker-no-match');
  await app.press(t('sessions.picker.createNamed', { name }));
  await app.press(t('sessions.picker.add'));
  await capture('16-new-drill');
  await app.press(t('common.categories.potting'), 'radio');
  await app.press(t('sessions.picker.add'));
  await app.press(t('sessions.scoreDrill', { name }));
  await app.press(t('sessions.scoring.made'));
  await capture('17-scoring-own-drill');
  await app.press(t('sessions.scoring.position', { number: 2, total: 2 }));
  await app.press(new RegExp(DRILL_CATALOG[0].text[app.language].name), 'radio');
  await capture('18-scoring-invalid-totals');
});

function createDetailRecords(seed) {
  const records = createLoggedPlanRecords(seed);
  const [session] = records.loggedSessions;
  session.highestBreak = 54;
  session.notes = 'Stayed down longer on the long pots. Still rushing the black.';
  session.results.push(
    createResult(9, 15, { drillId: 'stun' }),
    createResult(2, 6, { drillId: 'deleted-drill', name: 'Pink to the middle with the spider' }),
  );
  return records;
}

test('session detail', async ({ app, capture, context }) => {
  const { t } = app;
  await app.openHome({ createRecords: createDetailRecords });
  await app.openTab('Progress');
  await app.press(/30 min/);
  await capture('19-detail');
  await app.press(t('sessions.detail.delete'));
  await capture('20-delete');
  await app.press(t('common.cancel'));

  await context.setOffline(true);
  await app.press(t('sessions.editTitle'));
  await capture('21-editor');
  await app.typeInto(t('sessions.highestBreak'), '');
  for (const index of [0, 1, 2]) {
    await app.typeInto(t('sessions.successes'), '0', index);
    await app.typeInto(t('sessions.attempts'), '0', index);
  }
  await app.press(t('sessions.saveChanges'));
  await capture('22-detail-unsynced-without-drills');
});
