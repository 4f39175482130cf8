import { screen } from '@testing-library/react-native';

import { readRows, writeDocuments } from '../../../dev/emulatorAdmin.js';
import { createResult, createSession } from '../../../test/support/progressRecords.js';
import { renderHome } from '../../../test/support/renderApp.js';
import {
  openFreePractice,
  openSessionDetail,
  waitForRows,
} from '../../../test/support/sessionActions.js';
import { createLoggedPlanRecords } from '../../../test/support/sessionRecords.js';
import { press, setAppState, typeInto } from '../../../test/support/userActions.js';

async function openSessionWithResult(resultFields) {
  const results = [createResult(13, 20, resultFields)];
  const app = await renderHome({
    createRecords: ({ today }) => ({
      loggedSessions: [createSession(today, { minutes: 30, results })],
    }),
  });
  await openSessionDetail(30);
  return app;
}

test('keeps the name and rate of a deleted drill', async () => {
  await openSessionWithResult({ drillId: 'deleted-drill', name: 'Spider pinks' });

  expect(await screen.findByRole('button', { name: /Spider pinks/ })).toHaveTextContent(
    /13 of 20 · 65\.0%/,
  );
});

test('names a catalogue drill in the current language', async () => {
  await openSessionWithResult({ name: 'Prosta niebieska' });

  expect(await screen.findByRole('button', { name: /Straight blue/ })).toBeOnTheScreen();
});

test('an edit replaces the session', async () => {
  const { account } = await openSessionWithResult();

  await press('Edit session');
  await typeInto('Successes', '15');
  await press('Save changes');

  expect(await screen.findByLabelText('Success rate: 75.0%')).toBeOnTheScreen();
  await waitForRows(account, 'sessionDrills', [{ attempts: 20, successes: 15 }]);
});

test('an edit leaves the draft unchanged', async () => {
  await renderHome({ createRecords: createLoggedPlanRecords });
  await openFreePractice();
  await typeInto('Notes', 'Draft notes');
  await press('Close');

  await openSessionDetail(30);
  await press('Edit session');
  await typeInto('Notes', 'Edited notes');
  await press('Save changes');
  await screen.findByText('Edited notes');
  await press('Back');
  await press('Resume');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Draft notes');
});

test('says so when the open session is deleted on another phone', async () => {
  const { userId } = (await openSessionWithResult()).account;
  const [{ id, updatedAt }] = await readRows('loggedSessions', userId);
  const tombstone = { userId, isDeleted: true, updatedAt: updatedAt + 1, syncedAt: Date.now() };

  await writeDocuments([{ path: `loggedSessions/${id}`, data: tombstone }]);
  await setAppState('active');

  expect(await screen.findByText('Session not found')).toBeOnTheScreen();
});
