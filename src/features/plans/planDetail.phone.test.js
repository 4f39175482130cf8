import { addCalendarDays } from '@baulkline/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { readRows } from '../../../dev/emulatorAdmin.js';
import { createSamplePastPlans } from '../../../dev/seed/createSamplePastPlans.js';
import { createPlanWithSessions } from '../../../dev/seed/createSamplePlan.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { openTab, press } from '../../../test/support/userActions.js';

/** Opens an active plan that started `daysAgo`, with sessions on days 1, 3, 5, 8 and so on. */
async function openPlan({ daysAgo = 0, lengthDays = 7 } = {}) {
  function createRecords({ userId, today }) {
    const { plan, plannedSessions } = createPlanWithSessions({
      id: `${userId}-plan`,
      title: 'Winter plan',
      startDate: addCalendarDays(today, -daysAgo),
      lengthDays,
    });
    return { plans: [plan], plannedSessions };
  }
  const app = await renderHome({ createRecords });
  await openTab('Plans');
  await press(/^Winter plan, /);
  return app;
}

function waitForRows(collection, { userId }, expectedRows) {
  return waitFor(async () =>
    expect(await readRows(collection, userId)).toMatchObject(expectedRows),
  );
}

test('a new account has no plan', async () => {
  await renderHome();

  await openTab('Plans');

  expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
});

test('a saved plan opens offline, with its targets', async () => {
  const app = await openPlan();
  await app.setOnline(false);

  await app.restart();
  await openTab('Plans');
  await press(/^Winter plan, /);

  expect(await screen.findByText(/^30 attempts · aim for \d+$/)).toBeOnTheScreen();
});

test('skipping the last pending session completes the plan', async () => {
  const { account } = await openPlan({ lengthDays: 2 });

  await press('Skip');

  expect(await screen.findByText('Plan ended')).toBeOnTheScreen();
  await waitForRows('plans', account, [{ status: 'completed' }]);
});

test('undoing that skip reopens the plan', async () => {
  const { account } = await openPlan({ lengthDays: 2 });
  await press('Skip');
  await waitForRows('plans', account, [{ status: 'completed' }]);

  await press('Undo skip');

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  await waitForRows('plans', account, [{ status: 'active' }]);
});

test('a missed session moves to a free day', async () => {
  const { account } = await openPlan({ daysAgo: 1 });

  await press('Catch up');
  await press('Move to another day');
  await press('Today');

  expect(
    await screen.findByRole('button', { name: /, Planned$/, selected: true }),
  ).toBeOnTheScreen();
  await waitForRows('plannedSessions', account, [
    { dayIndex: 2 },
    { dayIndex: 3 },
    { dayIndex: 5 },
  ]);
});

test('a missed session without a free day says so', async () => {
  await openPlan({ daysAgo: 2, lengthDays: 3 });

  await press('Catch up');
  await press('Move to another day');

  expect(await screen.findByText(/^No free day fits/)).toBeOnTheScreen();
});

test('an archived plan has no session to start', async () => {
  const { account } = await openPlan();

  await press('More options');
  await press('Archive plan');
  await press('Archive');

  await waitForRows('plans', account, [{ status: 'archived' }]);
  expect(screen.queryByRole('button', { name: 'Start session' })).not.toBeOnTheScreen();
});

describe('a completed plan', () => {
  beforeEach(async () => {
    await renderHome({ createRecords: createSamplePastPlans });
    await openTab('Plans');
    await press('Completed', 'radio');
    await press(/^Scoring from distance, /);
  });

  test('shows what improved', async () => {
    expect(await screen.findByText('From 46.7% to 60.0%')).toBeOnTheScreen();
  });

  test('offers the next plan', async () => {
    await press('Build the next plan');

    expect(await screen.findByRole('button', { name: 'Build my plan' })).toBeOnTheScreen();
  });
});
