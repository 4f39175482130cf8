import { EMPTY_PREPARATION } from '@baulkline/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  readDocument,
  readRows,
  writeDocuments,
  writeRecords,
} from '../../../dev/emulatorAdmin.js';
import { createSampleSavedTournaments } from '../../../dev/seed/createSampleTournaments.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { openTab, press, typeInto } from '../../../test/support/userActions.js';
import { getScopedId } from '../../sync/syncedCollections.js';

const FAKE_PEP_TALK = /Łódź Open is coming up/;

async function openMindset(profile) {
  const app = await renderHome({ profile, createRecords: createSampleSavedTournaments });
  await openTab('Mindset');
  return app;
}

async function openPreparation(profile) {
  const app = await openMindset(profile);
  await press(/Łódź Open/);
  return app;
}

function expectStoredRows({ account }, collection, expectedRows) {
  return waitFor(async () =>
    expect(await readRows(collection, account.userId)).toMatchObject(expectedRows),
  );
}

test('leads to the tournament search when nothing is saved', async () => {
  await renderHome();
  await openTab('Mindset');

  await press(/Find a tournament/);

  expect(await screen.findByRole('tab', { name: 'Tournaments', selected: true })).toBeOnTheScreen();
});

test('lists neither a withdrawn nor a finished tournament', async () => {
  await openMindset();

  expect(await screen.findByText('In 18 days · 0 of 12 ready')).toBeOnTheScreen();
  expect(screen.queryByText(/Nocny Maraton|Puchar Krasnali/)).not.toBeOnTheScreen();
});

test('stores both of two ticks made in one frame, for that tournament only', async () => {
  const app = await openPreparation();
  const checkboxes = await screen.findAllByRole('checkbox');

  await act(async () => checkboxes.slice(0, 2).forEach((checkbox) => fireEvent.press(checkbox)));

  await expectStoredRows(app, 'tournamentPreparations', [
    { tournamentId: 'sample-lodz-open', checkedItems: ['entry', 'journey'] },
  ]);
});

test('restores a removed custom item and its tick on Undo', async () => {
  await openPreparation();
  await typeInto('Add your own item', ' Phone charger ');
  await press('Add item');
  await press('Phone charger', 'checkbox');
  await screen.findByText('1 of 13 ready');

  await press('Remove: Phone charger');
  await screen.findByText('0 of 12 ready');
  await press('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Phone charger' })).toBeChecked();
});

test('stores a check-in with the context pretournament', async () => {
  const app = await openPreparation();

  await press('Check-in', 'radio');
  await press('Nervous', 'radio');
  await press('Save');

  await expectStoredRows(app, 'checkIns', [
    { mood: 'nervous', context: 'pretournament', tournamentId: 'sample-lodz-open' },
  ]);
});

test('shows the last pep talk offline after a restart', async () => {
  const app = await openPreparation();
  await press('Get a pep talk');
  await screen.findByText(FAKE_PEP_TALK);

  await app.setOnline(false);
  await app.restart();
  await openTab('Mindset');
  await press(/Łódź Open/);

  expect(await screen.findByText(FAKE_PEP_TALK)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New pep talk' })).toBeDisabled();
});

test('a pep talk keeps a tick made on another phone', async () => {
  const app = await openPreparation();
  const { userId } = app.account;
  const tournamentId = 'sample-lodz-open';
  const preparation = { ...EMPTY_PREPARATION, tournamentId, checkedItems: ['entry'] };
  await writeRecords(userId, {
    tournamentPreparations: [{ ...preparation, id: getScopedId(userId, tournamentId) }],
  });

  await press('Get a pep talk');

  await expectStoredRows(app, 'tournamentPreparations', [
    { checkedItems: ['entry'], pepTalk: expect.stringMatching(FAKE_PEP_TALK) },
  ]);
});

test('asks for AI consent before the first pep talk', async () => {
  await openPreparation({ aiConsentAt: null });

  await press('Get a pep talk');
  await press('I agree');

  expect(await screen.findByText(FAKE_PEP_TALK)).toBeOnTheScreen();
});

test('asks for consent again after it was withdrawn on another phone', async () => {
  const { account } = await openPreparation();
  const profile = await readDocument(`profiles/${account.userId}`);
  await writeRecords(account.userId, { profiles: [{ ...profile, aiConsentAt: null }] });

  await press('Get a pep talk');
  await press('Try again');

  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('retries a failed pep talk', async () => {
  await openPreparation();
  const error = { status: 'UNAVAILABLE', details: { reason: 'model-unavailable' } };
  testFetch.intercept(({ url, sendRequest }) =>
    url.endsWith('/prePep') ? Response.json({ error }, { status: 503 }) : sendRequest(),
  );
  await press('Get a pep talk');
  await screen.findByText(/The coach can’t answer just now/);

  testFetch.reset();
  await press('Try again');

  expect(await screen.findByText(FAKE_PEP_TALK)).toBeOnTheScreen();
});

test('shows the daily limit instead of the button', async () => {
  const { account } = await openPreparation();
  const usage = { pepTalkCount: 10, resetsAt: Date.now() + 3_600_000 };
  await writeDocuments([{ path: `aiUsage/${account.userId}`, data: usage }]);

  await press('Get a pep talk');

  expect(await screen.findByText(/all of today’s pep talks/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /pep talk|Try again/ })).not.toBeOnTheScreen();
});
