import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { readDocument, writeRecords } from '../../../../dev/emulatorAdmin.js';
import { createSavedTournament } from '../../../../dev/seed/createSampleTournaments.js';
import { createFakeCalendarService } from '../../../../test/fakes/createFakeCalendarService.js';
import { createFakePushService } from '../../../../test/fakes/createFakePushService.js';
import { getDatesFromToday } from '../../../../test/support/createTestTournaments.js';
import {
  expectReminders,
  expectSavedRows,
  REMINDER_SWITCH,
  renderDetail,
  renderWithReminderAndEvent,
  renderWithSaved,
} from '../../../../test/support/savedTournamentSetup.js';
import { testFetch } from '../../../../test/support/testFetch.js';
import { openSavedList, pressText } from '../../../../test/support/tournamentActions.js';
import { press, setAppState, setSwitch } from '../../../../test/support/userActions.js';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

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
