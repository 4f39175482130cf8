import { addCalendarDays } from '@baulkline/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { readDocument, readRows, writeRecords } from '../../../dev/emulatorAdmin.js';
import { createSavedTournament } from '../../../dev/seed/createSampleTournaments.js';
import { createFakeCalendarService } from '../../../test/fakes/createFakeCalendarService.js';
import { createFakePushService } from '../../../test/fakes/createFakePushService.js';
import {
  createTestTournaments,
  getDatesFromToday,
} from '../../../test/support/createTestTournaments.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import {
  openSavedList,
  openTournament,
  pressText,
} from '../../../test/support/tournamentActions.js';
import { openTab, press, setAppState, setSwitch } from '../../../test/support/userActions.js';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const REMINDER_SWITCH = 'Remind me the day before';
const tournaments = createTestTournaments();

afterEach(tournaments.deleteAll);

/** Signs in on a new phone, to an account that has saved a listing with the record's `fields`. */
async function renderWithSaved(fields, appOptions) {
  const [listing] = await tournaments.write({});
  const createRecords = ({ userId }) => ({
    savedTournaments: [createSavedTournament(userId, listing, fields)],
  });
  return { listing, ...(await renderHome({ createRecords }, appOptions)) };
}

async function renderDetail(appOptions, listingFields = {}) {
  const [listing] = await tournaments.write(listingFields);
  const app = await renderHome({}, appOptions);
  await openTournament(listing);
  return { listing, ...app };
}

async function renderWithReminderAndEvent() {
  const app = await renderDetail();
  await setSwitch(REMINDER_SWITCH, true);
  await expectReminders(app.push, [app.listing]);
  await pressText('Add to calendar');
  await screen.findByText('In your calendar');
  return app;
}

function expectReminders(push, listings) {
  const expected = listings.map(({ startDate }) => ({
    at: new Date(`${addCalendarDays(startDate, -1)}T09:00:00`).getTime(),
  }));
  return waitFor(async () => expect(await push.listScheduled()).toMatchObject(expected));
}

function expectSavedRows({ userId }, rows) {
  return waitFor(async () =>
    expect(await readRows('savedTournaments', userId)).toMatchObject(rows),
  );
}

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

describe('reminders', () => {
  test('explains before the prompt, then schedules and stores the device token', async () => {
    const push = createFakePushService({ permission: 'undetermined', token: 'device-token' });
    const { account, listing } = await renderDetail({ push });

    await setSwitch(REMINDER_SWITCH, true);
    await screen.findByText('Never miss a tournament');
    expect(push.calls).toEqual([]);
    await press('Continue');

    await expectReminders(push, [listing]);
    await waitFor(async () =>
      expect((await readDocument(`profiles/${account.userId}`)).pushToken).toBe('device-token'),
    );
  });

  test('schedules nothing for a tournament that starts today, and says why', async () => {
    const { push } = await renderDetail({}, getDatesFromToday(0, 2));

    await setSwitch(REMINDER_SWITCH, true);

    expect(screen.getByText(/^Too late for a reminder/)).toBeOnTheScreen();
    expect(await push.listScheduled()).toEqual([]);
  });

  test('restores them on a new phone once notifications are allowed', async () => {
    const push = createFakePushService({ permission: 'undetermined' });
    const { listing } = await renderWithSaved({ reminder: true }, { push });

    await press('Continue');

    await expectReminders(push, [listing]);
  });

  test('opens the tournament when one is tapped', async () => {
    const { push, listing } = await renderWithSaved({ reminder: true });
    await expectReminders(push, [listing]);
    const [{ id }] = await push.listScheduled();

    await act(async () => push.tapNotification(id));

    expect(await screen.findByRole('heading', { name: 'Test Open' })).toBeOnTheScreen();
  });

  test('cancels them while the Settings switch is off', async () => {
    const { push, listing } = await renderWithSaved({ reminder: true });
    await expectReminders(push, [listing]);

    await press('Profile and settings');
    await setSwitch('Tournament reminders', false);

    await expectReminders(push, []);
  });

  test('a launch with nothing changed writes nothing to the server or the phone', async () => {
    const push = createFakePushService({ token: 'device-token' });
    const app = await renderWithSaved({ reminder: true }, { push });
    await expectReminders(push, [app.listing]);
    await waitFor(async () =>
      expect((await app.storage.getAllKeys()).join()).toContain('storedPushToken'),
    );
    const finishedRequests = [];
    testFetch.intercept(async ({ url, options, sendRequest }) => {
      const response = await sendRequest();
      finishedRequests.push(`${url} ${options.body}`);
      return response;
    });
    push.calls.length = 0;

    await app.restart();
    await waitFor(() => expect(finishedRequests.join()).toContain(`tournaments/${app.listing.id}`));
    await openSavedList();

    expect(finishedRequests.filter((request) => request.includes(':commit'))).toEqual([]);
    expect(push.calls).toEqual([{ method: 'register' }]);
  });
});

describe('calendar', () => {
  test('uses an event that the calendar already holds instead of adding another', async () => {
    const { calendar, listing } = await renderDetail();
    calendar.events.set('synced', { key: listing.id, startDate: listing.startDate });

    await pressText('Add to calendar');

    await screen.findByText('In your calendar');
    expect([...calendar.events.keys()]).toEqual(['synced']);
  });

  test('offers the action again after the event was deleted in the calendar app', async () => {
    const { calendar } = await renderWithReminderAndEvent();
    calendar.events.clear();

    await setAppState('active');

    expect(await screen.findByText('Add to calendar')).toBeOnTheScreen();
    expect(calendar.events.size).toBe(0);
  });

  test('keeps the event when a stale phone overwrites calendarEventId', async () => {
    const { calendar, account, listing, push } = await renderWithReminderAndEvent();
    await expectSavedRows(account, [{ calendarEventId: expect.any(String) }]);
    const staleRecord = createSavedTournament(account.userId, listing, { reminder: false });
    await writeRecords(account.userId, { savedTournaments: [staleRecord] });

    await setAppState('active');
    await expectReminders(push, []);

    expect(screen.getByText('In your calendar')).toBeOnTheScreen();
    expect(calendar.events.size).toBe(1);
  });

  test('deletes the event when the player removes it', async () => {
    const { calendar } = await renderWithReminderAndEvent();

    await press('Remove from calendar');

    await screen.findByText('Add to calendar');
    expect(calendar.events.size).toBe(0);
  });

  test('deletes the event when another phone removes the tournament', async () => {
    const { calendar, account, listing } = await renderWithReminderAndEvent();
    await expectSavedRows(account, [{ calendarEventId: expect.any(String) }]);
    const { id } = createSavedTournament(account.userId, listing);
    await writeRecords(account.userId, { savedTournaments: [{ id, isDeleted: true }] });

    await setAppState('active');

    await waitFor(() => expect(calendar.events.size).toBe(0));
  });
});

describe.each([
  ['calendar', createFakeCalendarService, 'Add to calendar', () => pressText('Add to calendar')],
  ['push', createFakePushService, REMINDER_SWITCH, () => setSwitch(REMINDER_SWITCH, true)],
])('the %s permission', (serviceName, createFake, actionText, startAction) => {
  test('hides its action when refused, and shows it again once granted in settings', async () => {
    const service = createFake({ permission: 'undetermined', answer: 'denied' });
    await renderDetail({ [serviceName]: service });
    await startAction();
    await press('Continue');

    await press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.queryByText(actionText)).toBeNull();
    service.setPermission('granted');
    await setAppState('active');

    expect(await screen.findByText(actionText)).toBeOnTheScreen();
    expect(screen.queryByText('Open phone settings')).toBeNull();
  });
});
