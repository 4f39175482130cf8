import { screen, waitFor } from '@testing-library/react-native';

import { createSavedTournament } from '../../../dev/seed/createSampleTournaments.js';
import { getDatesFromToday } from '../../../test/support/createTestTournaments.js';
import { renderHome } from '../../../test/support/renderApp.js';
import {
  expectReminders,
  expectSavedRows,
  renderDetail,
  renderWithReminderAndEvent,
  renderWithSaved,
  tournaments,
} from '../../../test/support/savedTournamentSetup.js';
import { openSavedList, pressText } from '../../../test/support/tournamentActions.js';
import { openTab, press, setAppState } from '../../../test/support/userActions.js';

describe('saving', () => {
  test('opens a saved tournament offline after a restart', async () => {
    const app = await renderDetail();
    await press('Save Test Open');
    await screen.findByText('Tournament saved');
    await app.setOnline(false);
    await app.restart();

    await openSavedList();
    await pressText('Test Open');

    expect(await screen.findByText(`${app.listing.venue}, Łódź`)).toBeOnTheScreen();
  });

  test('undoes a removal, with its reminder', async () => {
    const { push, listing } = await renderWithSaved({ reminder: true });
    await openSavedList();
    await press('Remove Test Open from saved');
    await screen.findByText('Nothing saved yet');
    await expectReminders(push, []);

    await press('Undo');

    await expectReminders(push, [listing]);
  });

  test('deletes the calendar event of a removed tournament, after asking', async () => {
    const { calendar } = await renderWithReminderAndEvent();

    await press('Remove Test Open from saved');
    await press('Remove');

    await waitFor(() => expect(calendar.events.size).toBe(0));
  });

  test('"Get match-ready" saves the tournament', async () => {
    const { account, listing } = await renderDetail();

    await press('Get match-ready');

    await expectSavedRows(account, [{ tournamentId: listing.id, isDeleted: false }]);
  });
});

test('"Find a tournament" opens the search when the saved list was shown last', async () => {
  await renderHome();
  await openSavedList();
  await openTab('Mindset');

  await press(/Find a tournament/);

  expect(await screen.findByLabelText('Search tournaments')).toBeOnTheScreen();
});

describe('a changed listing', () => {
  test('when re-dated is labelled, and its reminder and event move', async () => {
    const { listing, account, push, calendar } = await renderWithReminderAndEvent();
    const newDates = getDatesFromToday(40);
    await tournaments.write({ ...listing, ...newDates });

    await setAppState('active');

    expect(await screen.findByText(/^The date has changed/)).toBeOnTheScreen();
    await expectReminders(push, [newDates]);
    await waitFor(() => expect([...calendar.events.values()]).toMatchObject([newDates]));
    await expectSavedRows(account, [{ previousDates: { startDate: listing.startDate } }]);
  });

  test('when postponed after its saved end date updates the saved copy', async () => {
    const [listing] = await tournaments.write({});
    const endedListing = { ...listing, ...getDatesFromToday(-3) };

    const { account } = await renderHome({
      createRecords: ({ userId }) => ({
        savedTournaments: [createSavedTournament(userId, endedListing)],
      }),
    });

    await expectSavedRows(account, [{ tournament: { startDate: listing.startDate } }]);
  });

  test('when withdrawn is labelled, and its reminder and event go', async () => {
    const { listing, push, calendar } = await renderWithReminderAndEvent();
    await tournaments.write({ ...listing, status: 'withdrawn' });

    await setAppState('active');

    expect(await screen.findByText(/^This tournament has been withdrawn/)).toBeOnTheScreen();
    await expectReminders(push, []);
    await waitFor(() => expect(calendar.events.size).toBe(0));
  });

  test('when withdrawn before an offline save reached the server is still labelled', async () => {
    const app = await renderDetail();
    await app.setOnline(false);
    await press('Save Test Open');
    await screen.findByText('Tournament saved');
    await tournaments.write({ ...app.listing, status: 'withdrawn' });

    await app.setOnline(true);

    await expectSavedRows(app.account, [{ tournament: { status: 'withdrawn' } }]);
  });
});
