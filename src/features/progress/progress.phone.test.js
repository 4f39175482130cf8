import { addCalendarDays } from '@baulkline/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createCheckIn,
  createResult,
  createSession,
} from '../../../test/support/progressRecords.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { openTab, press } from '../../../test/support/userActions.js';

const LONG_BLUES = { drillId: 'long-blues', name: 'Long blues', category: 'longgame' };

/** `sessionsByAge` maps the days before today to a session's fields. */
async function openProgress(sessionsByAge, { checkInScore } = {}) {
  const app = await renderHome({
    createRecords: ({ today }) => ({
      loggedSessions: Object.entries(sessionsByAge).map(([age, fields]) =>
        createSession(addCalendarDays(today, -age), fields),
      ),
      checkIns: checkInScore ? [createCheckIn(today, checkInScore)] : [],
    }),
  });
  await openTab('Progress');
  return app;
}

async function touchChart(name, locationX) {
  const chart = await screen.findByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX, pageX: locationX + 36 } });
  return chart;
}

test('a shorter period leaves out older sessions', async () => {
  await openProgress({ 1: { highestBreak: 21 }, 20: { highestBreak: 47 } });
  await screen.findByLabelText('Best break: 47');

  await press('7 days', 'radio');

  expect(screen.getByLabelText('Best break: 21')).toBeOnTheScreen();
  expect(screen.queryByText(/break 47/)).toBeNull();
});

test('shows the change against the previous period', async () => {
  await openProgress({
    1: { results: [createResult(13, 20)] },
    40: { results: [createResult(15, 20)] },
  });

  expect(await screen.findByText('−10.0 on previous 30 days')).toBeOnTheScreen();
});

test('touching a chart shows the value of the nearest day', async () => {
  await openProgress({
    1: { results: [createResult(13, 20)] },
    20: { results: [createResult(1, 2)] },
  });

  await touchChart(/^Success rate/, 280);

  expect(screen.getByText(/ · 65.0%$/)).toBeOnTheScreen();
});

test('a scroll that starts on a chart clears its readout', async () => {
  await openProgress({ 1: { results: [createResult(13, 20)] } });
  const chart = await touchChart(/^Success rate/, 280);

  fireEvent(chart, 'responderTerminate');

  expect(screen.queryByText(/ · 65.0%$/)).toBeNull();
});

test('plots check-ins as their own series beside session confidence', async () => {
  await openProgress({ 0: { confidence: 6 } }, { checkInScore: 9 });

  await touchChart(/^Sessions: 6.0 .* Check-ins: 9.0/, 280);

  expect(screen.getByText(/ · Sessions 6.0 · Check-ins 9.0$/)).toBeOnTheScreen();
});

test('check-ins without a session leave the tab empty', async () => {
  await openProgress({}, { checkInScore: 9 });

  expect(await screen.findByText('Log your first session')).toBeOnTheScreen();
});

test('names the weakest skill', async () => {
  await openProgress({ 1: { results: [createResult(13, 20), createResult(3, 20, LONG_BLUES)] } });

  expect(await screen.findByText(/Your weakest skill is long game/)).toBeOnTheScreen();
});

test('shows this week’s time against the weekly hours', async () => {
  await openProgress({ 0: { minutes: 135 }, 7: { minutes: 30 } });

  expect(await screen.findByLabelText('2 h 15 min of 4 h')).toBeOnTheScreen();
});

test('a drill opens its own trend with its best of all time', async () => {
  await openProgress({
    1: { results: [createResult(13, 20)] },
    200: { results: [createResult(18, 20)] },
  });

  await press(/^Straight blue/);

  expect(await screen.findByLabelText('Best: 90.0%')).toBeOnTheScreen();
});

test('a deleted drill keeps its name and rate, and cannot be practised', async () => {
  const deletedDrill = { drillId: 'deleted', name: 'Pink to middle' };
  await openProgress({ 1: { results: [createResult(13, 20, deletedDrill)] } });

  await press(/^Pink to middle/);

  expect(await screen.findByRole('heading', { name: 'Pink to middle' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Best: 65.0%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Practise this drill' })).toBeNull();
});

test('a session older than 90 days opens from the whole history', async () => {
  await openProgress({ 400: { highestBreak: 33, notes: 'First thirty' } });
  await screen.findByText('No sessions in the last 30 days');

  await press(/^All sessions/);
  await press(/break 33/);

  expect(await screen.findByText('First thirty')).toBeOnTheScreen();
});

test('marks a session until it has synced', async () => {
  const app = await openProgress({});
  await app.setOnline(false);
  await press('Log a session');
  await press('Save session');
  await screen.findByText('Not synced yet');

  await app.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Not synced yet')).toBeNull());
});
