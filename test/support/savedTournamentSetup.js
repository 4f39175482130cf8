import { addCalendarDays } from '@baulkline/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';
import { createSavedTournament } from '../../dev/seed/createSampleTournaments.js';

import { createTestTournaments } from './createTestTournaments.js';
import { renderHome } from './renderApp.js';
import { openTournament, pressText } from './tournamentActions.js';
import { setSwitch } from './userActions.js';

export const REMINDER_SWITCH = 'Remind me the day before';
export const tournaments = createTestTournaments();

afterEach(tournaments.deleteAll);

/** Signs in on a new phone, to an account that has saved a listing with the record's `fields`. */
export async function renderWithSaved(fields, appOptions) {
  const [listing] = await tournaments.write({});
  const createRecords = ({ userId }) => ({
    savedTournaments: [createSavedTournament(userId, listing, fields)],
  });
  return { listing, ...(await renderHome({ createRecords }, appOptions)) };
}

export async function renderDetail(appOptions, listingFields = {}) {
  const [listing] = await tournaments.write(listingFields);
  const app = await renderHome({}, appOptions);
  await openTournament(listing);
  return { listing, ...app };
}

export async function renderWithReminderAndEvent() {
  const app = await renderDetail();
  await setSwitch(REMINDER_SWITCH, true);
  await expectReminders(app.push, [app.listing]);
  await pressText('Add to calendar');
  await screen.findByText('In your calendar');
  return app;
}

export function expectReminders(push, listings) {
  const expected = listings.map(({ startDate }) => ({
    at: new Date(`${addCalendarDays(startDate, -1)}T09:00:00`).getTime(),
  }));
  return waitFor(async () => expect(await push.listScheduled()).toMatchObject(expected));
}

export function expectSavedRows({ userId }, rows) {
  return waitFor(async () =>
    expect(await readRows('savedTournaments', userId)).toMatchObject(rows),
  );
}
