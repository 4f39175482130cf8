import { addCalendarDays, getToday } from '@baulkline/domain';

import { test } from '../support/browserTest.js';
import {
  deleteEditorListings,
  EDITOR_PROFILE,
  writeEditorListings,
} from '../support/listingDocuments.js';

const LISTINGS = [
  { name: 'Aire Valley Open', status: 'published', infoUrl: 'https://example.org/aire' },
  { name: 'Ridings Club Handicap', status: 'published', daysAhead: 34, level: 'club' },
  { name: 'Autumn Plate', status: 'published', daysAhead: -40 },
  { name: 'Northern Counties Invitation Championship for Club Players', daysAhead: 60 },
  { name: 'Spring Six Reds', daysAhead: 75, level: 'beginner', entryFeeText: 'Free' },
];

function createSeasonText() {
  const getDate = (daysAhead) => addCalendarDays(getToday(), daysAhead);
  return [
    'Name;Country;City;Venue;Start date;End date;Format;Level;Entry fee;Link;Referee',
    `Wolds Classic;England;York;Pink Spot Club;${getDate(45)};${getDate(46)};Best of 5;Open;£25;example.org/wolds`,
    `Humber Cup;UK;Hull;;31/02/${getToday().slice(0, 4)};;;Pro`,
    `Puchar Warty;Polska;Poznań;;${getDate(52)};;;klubowy;60 zł`,
    `Aire Valley Open;UK;Leeds;;${getDate(20)};;;Open`,
  ].join('\n');
}

let editorId;

test.afterEach(() => deleteEditorListings(editorId));

async function openTournaments(app, listings) {
  editorId = (await app.openHome({ profile: EDITOR_PROFILE })).userId;
  await writeEditorListings(editorId, listings);
  await app.openTab('Tournaments');
}

test('lists and form', async ({ app, capture, context }) => {
  await openTournaments(app, LISTINGS);
  await app.press(app.t('tournaments.myListings'));
  const optionsLabel = app.t('listings.optionsFor', { name: LISTINGS[0].name });
  await app.getControl(optionsLabel).waitFor();
  await capture('01-published');
  await app.press(optionsLabel);
  await capture('02-menu');
  await app.press(app.t('listings.actions.edit'));
  await capture('03-edit');
  await app.press(app.t('listings.actions.withdraw'));
  await capture('04-withdraw');
  await app.press(app.t('common.cancel'));
  await app.press(app.t('common.back'));
  await app.press(app.t('listings.statuses.draft'), 'radio');
  await capture('05-drafts');
  await context.setOffline(true);
  await app.press(app.t('listings.statuses.withdrawn'), 'radio');
  await capture('06-empty-offline');
  await context.setOffline(false);
  await app.press(app.t('listings.newListing'));
  await app.press(app.t('listings.actions.publish'));
  await capture('07-form-errors');
  await app.typeInto(app.t('listings.form.optional', { label: 'Link' }), 'see poster');
  await capture('08-form-details');
});

test('import', async ({ app, capture, page }) => {
  await openTournaments(app, LISTINGS);
  await app.press(app.t('tournaments.myListings'));
  await app.press(app.t('listings.pasteRows'));
  await capture('09-paste');
  await app.typeInto(app.t('listings.import.rows'), createSeasonText());
  await app.press(app.t('listings.import.preview'));
  await capture('10-preview');
  await app.getText('Wolds Classic').hover();
  await page.mouse.wheel(0, 900);
  await capture('11-preview-end');
});

test('loading and failure', async ({ app, capture, page }) => {
  await openTournaments(app, []);
  const request = new Promise((resolve) => {
    page.route(/runQuery/, (route) =>
      route.request().postData().includes('editorId') ? resolve(route) : route.fallback(),
    );
  });
  await app.press(app.t('tournaments.myListings'));
  await capture('12-loading');
  await (await request).abort();
  await capture('13-failure');
});
