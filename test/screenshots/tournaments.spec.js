import { getToday } from '@baulkline/domain';

import { writeDocuments } from '../../dev/emulatorAdmin.js';
import {
  createSampleSavedTournaments,
  createSampleTournaments,
} from '../../dev/seed/createSampleTournaments.js';
import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { test } from '../support/browserTest.js';

const isSearchRequest = (request) => request.postData()?.includes('"tournaments"');

// The sample listings have fixed ids, so a rerun replaces them.
test.beforeAll(() =>
  writeDocuments(createSampleTournaments({ editorId: null, today: getToday() })),
);

async function openSaved(app, name) {
  await app.openTab('Tournaments');
  await app.press(app.t('tournaments.views.saved'), 'radio');
  await app.getText(name).click();
}

async function relaunchWithPermission(page, permission) {
  await page.goto(`/?permission=${permission}`);
  await page.getByRole('tablist').waitFor();
}

test('search and filters', async ({ app, capture, context, page }) => {
  const { t } = app;
  await app.openHome();
  await app.openTab('Tournaments');
  await app.getText('Łódź Open').waitFor();
  await capture('01-search');

  await app.press(`${t('tournaments.filters.country')}: ${t('common.countries.PL')}`);
  await capture('02-country-and-level');
  await app.press(t('common.done'));
  await app.press(`${t('tournaments.filters.dates')}: ${t('tournaments.filters.presets.any')}`);
  await app.press(t('tournaments.filters.presets.month'), 'radio');
  await capture('03-dates');
  await app.press(t('common.done'));

  await app.typeInto(t('tournaments.search.label'), 'sheffield');
  await app.getText(t('tournaments.search.emptyTitle')).scrollIntoViewIfNeeded();
  await capture('04-no-match');
  await app.press(t('tournaments.search.widen'));
  await context.setOffline(true);
  await page.getByRole('alert').first().waitFor();
  await capture('05-offline-with-results');
});

test('search states', async ({ app, capture, context, page }) => {
  const { t } = app;
  const heldRoutes = [];
  await page.route(/:runQuery/, (route) =>
    isSearchRequest(route.request()) ? heldRoutes.push(route) : route.continue(),
  );
  await app.openHome({ profile: { isEditor: true, city: 'Stoke-on-Trent', country: 'UK' } });
  await app.openTab('Tournaments');
  await capture('06-loading-editor');

  const headers = { 'access-control-allow-origin': '*' };
  await heldRoutes[0].fulfill({ status: 500, headers, json: { error: { status: 'INTERNAL' } } });
  await app.getControl(t('common.retry')).scrollIntoViewIfNeeded();
  await capture('07-error');

  await page.unroute(/:runQuery/);
  await context.setOffline(true);
  await app.press(t('common.retry'));
  await app.getText(t('tournaments.search.offline')).scrollIntoViewIfNeeded();
  await capture('08-offline');

  await app.press(t('tournaments.views.saved'), 'radio');
  await capture('09-saved-empty');
});

test('saved tournaments and detail', async ({ app, capture }) => {
  const { t } = app;
  await app.openHome({
    createRecords: (seed) => ({
      ...createSampleTraining(seed),
      ...createSampleSavedTournaments(seed),
    }),
  });
  await openSaved(app, 'Łódź Open');
  await capture('11-detail');
  await app.getText(t('tournaments.calendar.add')).click();
  await app.getText(t('tournaments.detail.buildPlan')).scrollIntoViewIfNeeded();
  await capture('12-in-calendar');
  await app.press(t('common.back'));
  await app.getText(t('tournaments.calendar.addedToast')).waitFor({ state: 'hidden' });
  await capture('10-saved');

  await app.getText('Puchar Koziołków').click();
  await capture('13-moved');
  await app.press(t('common.back'));
  await app.getText('Nocny Maraton').click();
  await capture('14-withdrawn');
  await app.press(t('common.back'));
  await app.press(t('tournaments.views.find'), 'radio');
  await app.getText('Bursztynowy Kij').click();
  await app.getText(t('tournaments.reminder.tooLate')).scrollIntoViewIfNeeded();
  await capture('15-in-progress');
});

test('permissions', async ({ app, capture, page }) => {
  const { t } = app;
  await app.openHome({ createRecords: createSampleSavedTournaments });
  await relaunchWithPermission(page, 'undetermined');
  await app.getText(t('tournaments.permissions.push.title')).waitFor();
  await capture('16-notification-reason');
  await app.press(t('tournaments.permissions.notNow'));
  await openSaved(app, 'Łódź Open');
  await app.getText(t('tournaments.calendar.add')).click();
  await capture('18-calendar-reason');
  await app.press(t('tournaments.permissions.notNow'));
  await app.press(t('common.back'));
  await capture('17-saved-without-permission');

  await relaunchWithPermission(page, 'denied');
  await openSaved(app, 'Łódź Open');
  await app.getControl(t('tournaments.permissions.openSettings')).last().scrollIntoViewIfNeeded();
  await capture('19-permissions-refused');
});
