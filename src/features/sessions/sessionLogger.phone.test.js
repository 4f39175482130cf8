import { act, fireEvent, screen } from '@testing-library/react-native';

import { readRows } from '../../../dev/emulatorAdmin.js';
import { createResult, createSession } from '../../../test/support/progressRecords.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { addResult, openFreePractice, waitForRows } from '../../../test/support/sessionActions.js';
import { createPendingPlanRecords } from '../../../test/support/sessionRecords.js';
import { press, typeInto } from '../../../test/support/userActions.js';

async function startPlannedSession(createRecords = createPendingPlanRecords) {
  const app = await renderHome({ createRecords });
  await press('Start');
  return app;
}

async function startFreePractice(accountOptions) {
  const app = await renderHome(accountOptions);
  await openFreePractice();
  return app;
}

async function pressEach(names) {
  for (const name of names) {
    await press(name);
  }
}

function hasStoredDraft({ storage }) {
  return [...storage.items.keys()].some((key) => key.includes('draft/'));
}

describe('scoring', () => {
  test('shows the running rate beside the last rate and the target', async () => {
    await startPlannedSession((seed) => ({
      ...createPendingPlanRecords(seed),
      loggedSessions: [createSession(seed.today, { results: [createResult(8, 20)] })],
    }));

    await pressEach(['Made it', 'Missed', 'Made it']);

    expect(screen.getByText('66.7%')).toBeOnTheScreen();
    expect(screen.getByText('Last time 40.0%')).toBeOnTheScreen();
    expect(screen.getByText('Aim for 9 of 20')).toBeOnTheScreen();
  });

  test('Undo removes the last shot', async () => {
    await startPlannedSession();

    await pressEach(['Missed', 'Made it', 'Undo']);

    expect(screen.getByLabelText('0 of 1')).toBeOnTheScreen();
  });

  test('continues from typed totals', async () => {
    await startFreePractice();
    await addResult({ name: 'Stun', attempts: '10', successes: '7' });

    await pressEach(['Score shot by shot: Stun', 'Made it']);

    expect(screen.getByLabelText('8 of 11')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('marks the planned session as done', async () => {
    const { account } = await startPlannedSession();

    await pressEach(['Made it', 'Finish', 'Save session']);

    await waitForRows(account, 'loggedSessions', [{ drillCount: 1 }]);
    const [{ id }] = await readRows('loggedSessions', account.userId);
    await waitForRows(account, 'plannedSessions', [{ status: 'done', loggedSessionId: id }]);
  });

  test('stores only the drills that were played', async () => {
    const { account } = await startPlannedSession();

    await pressEach(['Next drill', 'Missed', 'Review', 'Save session']);

    await waitForRows(account, 'sessionDrills', [{ drillId: 'stun', attempts: 1, successes: 0 }]);
  });

  test('two taps on Save store one session', async () => {
    await startFreePractice();
    const saveButton = await screen.findByRole('button', { name: 'Save session' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findByLabelText('Sessions: 1')).toBeOnTheScreen();
  });

  test('announces a personal best', async () => {
    await startFreePractice({
      createRecords: ({ today }) => ({
        loggedSessions: [createSession(today, { highestBreak: 40 })],
      }),
    });

    await typeInto('Highest break', '41');
    await press('Save session');

    expect(await screen.findByText(/break of 41 is a new personal best/)).toBeOnTheScreen();
  });

  test('keeps the input when local storage is full', async () => {
    const { storage } = await startFreePractice();
    await typeInto('Notes', 'Slow backswing');
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await press('Save session');

    expect(await screen.findByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Slow backswing')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  async function typeSevenOfTen() {
    const app = await startPlannedSession();
    await press('Type totals');
    await typeInto('Attempts', '10');
    await typeInto('Successes', '7');
    return app;
  }

  test('returns after leaving the screen', async () => {
    await typeSevenOfTen();

    await pressEach(['Close', 'Resume']);

    expect(await screen.findByText('70.0%')).toBeOnTheScreen();
  });

  test('returns after a restart, with the planned session still pending', async () => {
    const app = await typeSevenOfTen();

    await app.restart();
    await press('Resume');

    expect(await screen.findByText('70.0%')).toBeOnTheScreen();
    await waitForRows(app.account, 'plannedSessions', [{ status: 'pending' }]);
  });

  test('is offered when another session is started', async () => {
    await typeSevenOfTen();
    await press('Close');

    await openFreePractice();
    await press('Resume this session');

    expect(await screen.findByText('70.0%')).toBeOnTheScreen();
  });

  test.each([
    ['saved', ['Finish', 'Save session']],
    ['discarded', ['Finish', 'Discard session', 'Discard']],
    ['emptied', ['Undo', 'Close']],
    ['replaced', ['Close', 'Log a session', 'Discard and start again', 'Discard', 'Close']],
  ])('is removed from storage when %s', async (_title, buttonNames) => {
    const app = await startFreePractice({ createRecords: createPendingPlanRecords });
    await pressEach(['Close', 'Start', 'Made it']);
    expect(hasStoredDraft(app)).toBe(true);

    await pressEach(buttonNames);

    await screen.findByRole('button', { name: 'Log a session' });
    expect(hasStoredDraft(app)).toBe(false);
  });
});

describe('the break keypad', () => {
  test('stores the sum of the tapped balls', async () => {
    const { account } = await startFreePractice();

    await pressEach([/^Red/, /^Black/, /^Red/, /^Pink/, 'Save session']);

    await waitForRows(account, 'loggedSessions', [{ highestBreak: 15 }]);
  });

  test('disables an illegal ball', async () => {
    await startFreePractice();

    await pressEach([/^Red/, /^Black/]);

    expect(screen.getByRole('button', { name: /^Black/ })).toBeDisabled();
  });

  test('restores the typed break when the only ball is undone', async () => {
    await startFreePractice();
    await typeInto('Highest break', '32');

    await pressEach([/^Red/, 'Undo the last ball']);

    expect(screen.getByLabelText('Highest break')).toHaveDisplayValue('32');
  });
});

test('a drill named in the picker is saved to the library and to the session', async () => {
  const { account } = await startFreePractice();
  await press('Add a drill');
  await typeInto('Search drills', ' Spider pinks ');
  await press('Create “Spider pinks”');
  await press('Potting', 'radio');

  await pressEach(['Add to session', 'Increase: Attempts', 'Save session']);

  await waitForRows(account, 'drills', [{ name: 'Spider pinks', category: 'potting' }]);
  const [{ id }] = await readRows('drills', account.userId);
  await waitForRows(account, 'sessionDrills', [{ drillId: id, name: 'Spider pinks' }]);
});
