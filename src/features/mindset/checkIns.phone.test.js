import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { readRows } from '../../../dev/emulatorAdmin.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { openTab, press, slideTo, typeInto } from '../../../test/support/userActions.js';

const QUESTION = 'How confident do you feel?';

async function openMindset(accountOptions) {
  const app = await renderHome(accountOptions);
  await openTab('Mindset');
  return app;
}

async function openEditorFromHistory() {
  const fields = { score: 4, mood: 'tired', note: '', context: 'daily', tournamentId: null };
  const app = await openMindset({
    createRecords: ({ userId }) => ({
      checkIns: [{ id: `${userId}-1`, date: '2020-06-12', ...fields }],
    }),
  });
  await press(/Check-in history/);
  await press(/Confidence 4 out of 10, Tired/);
  return app;
}

function expectStoredCheckIns({ account }, expectedCheckIns) {
  return waitFor(async () =>
    expect(await readRows('checkIns', account.userId)).toMatchObject(expectedCheckIns),
  );
}

test('saves a check-in offline in three taps, and pushes it after reconnecting', async () => {
  const app = await openMindset();
  await app.setOnline(false);

  await slideTo(QUESTION, 7);
  await press('Focused', 'radio');
  await press('Save');

  expect(await screen.findByText('Checked in today')).toBeOnTheScreen();
  await expectStoredCheckIns(app, []);
  await app.setOnline(true);
  await expectStoredCheckIns(app, [
    { score: 7, mood: 'focused', note: '', context: 'daily', tournamentId: null },
  ]);
});

test('asks for a mood before saving', async () => {
  await openMindset();

  await press('Save');

  expect(await screen.findByText('Pick the mood that fits best.')).toBeOnTheScreen();
});

test('the empty note grows with the text size', async () => {
  await openMindset();

  const { fontScale } = Dimensions.get('window');
  expect(fontScale).toBeGreaterThan(1);
  expect(await screen.findByLabelText('Note')).toHaveStyle({ height: 50 * fontScale });
});

test('keeps a half-typed note after leaving the tab and restarting', async () => {
  const app = await openMindset();
  await typeInto('Note', 'Rushing the bla');
  await openTab('Plans');

  await app.restart();
  await openTab('Mindset');

  expect(await screen.findByDisplayValue('Rushing the bla')).toBeOnTheScreen();
});

test('sign-out asks before erasing a half-typed note', async () => {
  await openMindset();
  await typeInto('Note', 'Rushing the bla');

  await press('Profile and settings');
  await press('Sign out');

  expect(await screen.findByText(/an unsaved draft/)).toBeOnTheScreen();
});

test('a mood with a cleared note leaves no draft', async () => {
  const { storage } = await openMindset();
  await press('Focused', 'radio');
  await typeInto('Note', 'Rushing the bla');

  await typeInto('Note', '');

  await waitFor(async () => expect((await storage.getAllKeys()).join()).not.toContain('/draft/'));
});

test('shows an edited check-in in the history and stores it with its date', async () => {
  const app = await openEditorFromHistory();

  await slideTo(QUESTION, 8);
  await typeInto('Note', 'Better after lunch');
  await press('Save changes');

  expect(await screen.findByRole('button', { name: /8 out of 10.*lunch/ })).toBeOnTheScreen();
  await expectStoredCheckIns(app, [{ score: 8, note: 'Better after lunch', date: '2020-06-12' }]);
});

test('asks before leaving an edited check-in', async () => {
  await openEditorFromHistory();
  await typeInto('Note', 'Better after lunch');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes a check-in after confirmation', async () => {
  const app = await openEditorFromHistory();

  await press('Delete check-in');
  await press('Delete');

  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  await expectStoredCheckIns(app, [{ isDeleted: true }]);
});
