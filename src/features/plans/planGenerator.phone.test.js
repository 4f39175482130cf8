import { addCalendarDays } from '@baulkline/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { readDocument, readRows, writeRecords } from '../../../dev/emulatorAdmin.js';
import { createSampleTraining } from '../../../dev/seed/createSampleTraining.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { openTab, press, slideTo, typeInto } from '../../../test/support/userActions.js';

async function openGenerator(accountOptions) {
  const app = await renderHome(accountOptions);
  await openTab('Plans');
  await press('New plan');
  return app;
}

/** Opens the preview of a plan of `lengthDays`, with sessions on days 1, 3, 5 and so on. */
async function openPreview({ lengthDays, ...accountOptions }) {
  const app = await openGenerator(accountOptions);
  await typeInto('Length in days', String(lengthDays));
  await press('Build my plan');
  await screen.findByText('Plan preview');
  return app;
}

async function saveAndReadSessions({ userId }) {
  await press('Save plan');
  await screen.findByText('Plan saved');
  return readRows('plannedSessions', userId);
}

function removeTodaysSession() {
  return press(`Remove: ${format(Date.now(), 'EEEE d MMMM')}`);
}

describe('the generator', () => {
  test('suggests the weakest skill as the focus', async () => {
    const createResult = (category, successes) => ({
      drillId: category,
      name: category,
      category,
      attempts: 40,
      successes,
    });
    function createRecords(seed) {
      const [session] = createSampleTraining({ ...seed, sessionCount: 1 }).loggedSessions;
      const results = [createResult('potting', 30), createResult('safety', 10)];
      return { loggedSessions: [{ ...session, date: addCalendarDays(seed.today, -1), results }] };
    }
    await openGenerator({ createRecords });

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('Safety');
  });

  test('shows the minutes a session that the weekly budget allows', async () => {
    await openGenerator({ profile: { weeklyHours: 3 } });

    await slideTo('Sessions a week', 4);

    expect(screen.getByText('45 min a session, from your 3 h a week.')).toBeOnTheScreen();
  });

  test('marks a card’s hint as a live region', async () => {
    await openGenerator();

    expect(screen.getByText('Choose one or more.')).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  test('caps the length at the target date', async () => {
    await openGenerator();
    await press(/^Target date/);
    await press(format(Date.now(), 'EEEE d MMMM'));

    await typeInto('Length in days', '5');

    expect(screen.getByLabelText('Length in days')).toHaveDisplayValue('1');
    expect(screen.getByText('The plan can’t run past your target date.')).toBeOnTheScreen();
  });

  test('refuses a length that is not a whole number', async () => {
    await openGenerator();

    await typeInto('Length in days', '1e2');
    await press('Build my plan');

    expect(screen.getByText('Enter a whole number, using digits only.')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const app = await openGenerator();

    await app.setOnline(false);

    expect(screen.getByText('Building a plan needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Build my plan' })).toBeDisabled();
  });

  test('asks for consent again after it was withdrawn on another phone', async () => {
    const { account } = await openGenerator();
    const profile = await readDocument(`profiles/${account.userId}`);
    await writeRecords(account.userId, { profiles: [{ ...profile, aiConsentAt: null }] });
    await press('Build my plan');
    await screen.findByText(/^Turn on the AI coach first/);

    await press(/Build my plan|Try again/);

    expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
  });

  test('keeps the form after a failure, without a retry of its own', async () => {
    await openGenerator();
    const error = { status: 'UNAVAILABLE', details: { reason: 'invalid-plan' } };
    const sendFailure = jest.fn(
      async () => new Response(JSON.stringify({ error }), { status: 503 }),
    );
    testFetch.intercept(({ url, sendRequest }) =>
      url.endsWith('/generatePlan') ? sendFailure() : sendRequest(),
    );

    await typeInto('Length in days', '21');
    await press('Build my plan');

    expect(await screen.findByText(/couldn’t put together a sound plan/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Length in days')).toHaveDisplayValue('21');
    expect(sendFailure).toHaveBeenCalledTimes(1);
  });
});

describe('the preview', () => {
  test('explains the plan', async () => {
    await openPreview({ lengthDays: 1, profile: { level: 'beginner' } });

    expect(screen.getByText(/100% of the time goes to potting and cue ball/)).toBeOnTheScreen();
  });

  test('swaps a session without the network, and saves the swapped drills', async () => {
    const app = await openPreview({ lengthDays: 1 });
    await app.setOnline(false);

    await press(/^Swap: /);
    await app.setOnline(true);

    const [session] = await saveAndReadSessions(app.account);
    expect(session).toMatchObject({ title: expect.stringMatching(/^Potting · /), minutes: 80 });
  });

  test('does not save a removed session', async () => {
    const { account } = await openPreview({ lengthDays: 3 });

    await removeTodaysSession();

    expect(await saveAndReadSessions(account)).toMatchObject([{ dayIndex: 3 }]);
  });

  test('restores a removed session with Undo', async () => {
    const { account } = await openPreview({ lengthDays: 3 });

    await removeTodaysSession();
    await press('Undo');

    expect(await saveAndReadSessions(account)).toHaveLength(2);
  });

  test('keeps the only session', async () => {
    await openPreview({ lengthDays: 1 });

    expect(screen.getByRole('button', { name: /^Remove: / })).toBeDisabled();
  });

  test('asks before it is left unsaved', async () => {
    await openPreview({ lengthDays: 1 });

    await press('Back');

    expect(await screen.findByText('Discard this plan?')).toBeOnTheScreen();
  });

  test('saves one plan on a double tap', async () => {
    const { account } = await openPreview({ lengthDays: 1 });

    await press('Save plan');
    await saveAndReadSessions(account);

    expect(await readRows('plans', account.userId)).toHaveLength(1);
  });

  test('can be reported', async () => {
    const { account } = await openPreview({ lengthDays: 1 });

    await press('Report a problem');
    await press('It’s wrong or misleading');

    await waitFor(async () =>
      expect(await readRows('aiReports', account.userId)).toMatchObject([{ kind: 'plan' }]),
    );
  });
});
