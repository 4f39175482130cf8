import { addCalendarDays, getToday } from '@baulkline/domain';

import { writeRecords } from '../../dev/emulatorAdmin.js';
import { createSampleMindset } from '../../dev/seed/createSampleMindset.js';
import { createSampleSavedTournaments } from '../../dev/seed/createSampleTournaments.js';
import { test } from '../support/browserTest.js';

function createRecords(seed) {
  return { ...createSampleSavedTournaments(seed), ...createSampleMindset(seed) };
}

async function openMindset(app, accountOptions) {
  const account = await app.openHome(accountOptions);
  await app.openTab('Mindset');
  return account;
}

function scrollToText(app, text) {
  return app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('check-in', async ({ app, capture }) => {
  const { t } = app;
  await openMindset(app);
  await capture('01-first-visit');
  await app.press(t('common.save'));
  await capture('02-mood-missing');
  await app.press(t('mindset.moods.focused'), 'radio');
  await app.typeInto(t('mindset.checkIn.note'), 'Cueing straighter since I slowed the backswing.');
  await capture('03-check-in-filled');
  await app.press(t('common.save'));
  await capture('04-check-in-saved');

  await app.press(new RegExp(t('mindset.history.title')));
  await capture('05-history-one-check-in');
  await app.press(/Cueing straighter/);
  await capture('06-edit');
  await app.press(t('mindset.checkIn.delete'));
  await capture('07-delete');
  await app.press(t('common.delete'));
  await capture('08-history-empty');
});

test('tab and history', async ({ app, capture }) => {
  await openMindset(app, { createRecords });
  await scrollToText(app, app.t('mindset.history.title'));
  await capture('10-tab');
  await app.press(new RegExp(app.t('mindset.history.title')));
  await capture('11-history');
});

test('breathing', async ({ app, capture, page }) => {
  const { t } = app;
  await page.clock.install();
  await openMindset(app);
  await app.press(t('mindset.breathing.patterns.box.name'));
  await capture('20-box-setup');
  await app.press(t('mindset.breathing.start'));
  await page.clock.fastForward(64_000);
  await page.clock.runFor(1500);
  await capture('21-box-running');
  await app.press(t('mindset.breathing.pause'));
  await capture('22-paused');
  await app.press(t('mindset.breathing.finish'));
  await capture('23-finished-early');

  await app.press(t('mindset.breathing.repeat'));
  await app.press(t('mindset.breathing.patterns.478.rhythm'), 'radio');
  await capture('24-478-setup');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.getControl(t('mindset.breathing.length'), 'slider').click();
  await app.press(t('mindset.breathing.start'));
  await page.clock.fastForward(80_000);
  await capture('25-478-optional-hold-reduced-motion');
  await page.clock.fastForward(600_000);
  await capture('26-finished');
});

test('checklist and routine', async ({ app, capture }) => {
  const { t } = app;
  await openMindset(app, { createRecords });
  await app.press(/Łódź Open/);
  await capture('30-preparation');
  await scrollToText(app, t('mindset.checklist.groups.daysBefore'));
  await capture('31-checklist');
  await app.typeInto(t('mindset.checklist.newItem'), 'phone charger');
  await app.press(t('mindset.checklist.add'));
  await scrollToText(app, t('mindset.checklist.groups.custom'));
  await capture('32-duplicate-item');
  await app.press(t('mindset.preparation.routine'), 'radio');
  await scrollToText(app, t('mindset.preparation.routine'));
  await capture('33-routine');
  await app.press(t('mindset.preparation.checkIn'), 'radio');
  await scrollToText(app, t('mindset.preparation.routine'));
  await capture('34-check-in');
});

test('pep talk', async ({ app, capture, page, context }) => {
  const { t } = app;
  const failWith = (reason) => (route) =>
    route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE', details: { reason } } } });
  await openMindset(app, { createRecords, profile: { aiConsentAt: null } });
  await app.press(/Łódź Open/);
  await app.press(t('mindset.pepTalk.request'));
  await capture('40-consent');

  const pendingRoute = new Promise((resolve) => page.route('**/prePep', resolve, { times: 1 }));
  await app.press(t('ai.agree'));
  const route = await pendingRoute;
  await capture('41-loading');
  await failWith('model-unavailable')(route);
  await app.getControl(t('common.retry')).scrollIntoViewIfNeeded();
  await capture('42-failure');
  await app.press(t('common.retry'));
  await app.getControl(t('mindset.pepTalk.requestNew')).waitFor();
  await capture('43-pep-talk');

  await context.setOffline(true);
  await app.getControl(t('mindset.pepTalk.requestNew')).scrollIntoViewIfNeeded();
  await capture('44-offline');
  await context.setOffline(false);
  await page.route('**/prePep', failWith('daily-limit'));
  await app.press(t('mindset.pepTalk.requestNew'));
  await capture('45-daily-limit');
});

test('tournament changes', async ({ app, capture, page }) => {
  const today = getToday();
  const createUnlistedRecords = (seed) => {
    const [saved] = createSampleSavedTournaments(seed).savedTournaments;
    const id = `${seed.userId}_unlisted`;
    return { savedTournaments: [{ ...saved, id, tournamentId: 'unlisted', reminder: false }] };
  };
  const { userId } = await openMindset(app, { createRecords: createUnlistedRecords });
  const [saved] = createUnlistedRecords({ userId, today }).savedTournaments;
  await app.press(/Łódź Open/);

  async function syncRecord(record, expectedText) {
    await writeRecords(userId, { savedTournaments: [record] });
    // Returning to the foreground pulls the change.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await app.getText(expectedText).waitFor();
  }

  const yesterday = addCalendarDays(today, -1);
  for (const [name, phase, fields] of [
    ['50-in-progress', 'inProgress', { startDate: today, endDate: addCalendarDays(today, 1) }],
    ['51-withdrawn', 'withdrawn', { status: 'withdrawn' }],
    ['52-finished', 'finished', { startDate: yesterday, endDate: yesterday }],
  ]) {
    const record = { ...saved, tournament: { ...saved.tournament, ...fields } };
    await syncRecord(record, app.t(`tournaments.tags.${phase}`));
    await capture(name);
  }
  await syncRecord({ id: saved.id, isDeleted: true }, app.t('mindset.preparation.notSavedTitle'));
  await capture('53-not-saved');
});
