import { screen, waitFor } from '@testing-library/react-native';

import { createSampleDrills } from '../../../dev/seed/createSampleDrills.js';
import {
  openCatalog,
  openLibrary,
  readDrillRows,
  startNewDrill,
} from '../../../test/support/drillActions.js';
import { createResult, createSession } from '../../../test/support/progressRecords.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { openTab, press, typeInto } from '../../../test/support/userActions.js';

const OWN_DRILL_NAME = 'Pinks to the middle';

function createRecordsWithResult(seed) {
  const { drills } = createSampleDrills(seed);
  const { id, name, category } = drills.find((drill) => drill.name === OWN_DRILL_NAME);
  const result = { ...createResult(13, 20), drillId: id, name, category };
  return { drills, loggedSessions: [createSession(seed.today, { results: [result] })] };
}

async function deleteOwnDrill() {
  await press(new RegExp(OWN_DRILL_NAME));
  await press('Delete drill');
  await press('Delete');
  await screen.findByText('Drill deleted');
}

describe('library', () => {
  test('a new account has no drills', async () => {
    await openLibrary({});

    expect(await screen.findByText('No drills yet')).toBeOnTheScreen();
  });

  test('search works offline', async () => {
    const app = await openLibrary();
    await app.setOnline(false);

    await typeInto('Search drills', ' LINEUP');

    await waitFor(() => expect(screen.queryByText('Soft screw')).toBeNull());
    expect(screen.getByText('The line-up')).toBeOnTheScreen();
  });

  test('"Clear filters" restores the list after a search without matches', async () => {
    await openLibrary();
    await press('Safety', 'radio');
    await typeInto('Search drills', 'screw');

    await press('Clear filters');

    expect(await screen.findByText('Soft screw')).toBeOnTheScreen();
  });

  test('a drill saved in English appears in Polish', async () => {
    await renderHome({ createRecords: createSampleDrills }, { language: 'pl' });
    await openTab('Plany');

    await press(/Moje ćwiczenia/);

    expect(await screen.findByText('Lekka cofka')).toBeOnTheScreen();
  });

  test('history keeps the name and 65.0% of a deleted drill', async () => {
    await openLibrary({ createRecords: createRecordsWithResult });
    await deleteOwnDrill();
    await press('Back');
    await openTab('Progress');

    await press(/Today/);

    expect(await screen.findByText(OWN_DRILL_NAME)).toBeOnTheScreen();
    expect(screen.getAllByText('65.0%').length).toBeGreaterThan(0);
  });

  test('"Undo" restores a deleted drill with its diagram on the server', async () => {
    const app = await openLibrary();
    const findRow = async () =>
      (await readDrillRows(app)).find(({ name }) => name === OWN_DRILL_NAME);
    const original = await findRow();
    await deleteOwnDrill();

    await press('Undo');

    await waitFor(async () =>
      expect((await findRow()).updatedAt).toBeGreaterThan(original.updatedAt),
    );
    expect(await findRow()).toMatchObject({ balls: original.balls, isDeleted: false });
  });
});

describe('catalogue', () => {
  test('filters by level and category together', async () => {
    await openCatalog();

    await press('Any level');
    await press('Advanced');
    await press('Safety', 'radio');

    await waitFor(() => expect(screen.getAllByText(/^Advanced · /)).toHaveLength(3));
    expect(screen.getByText('Swerve escape')).toBeOnTheScreen();
  });

  test('saving, removing and saving a drill again stores one record', async () => {
    const app = await openCatalog();

    await press('Save Straight blue to My drills');
    await press('Remove Straight blue from My drills');
    await press('Save Straight blue to My drills');

    await screen.findByRole('button', { name: 'Remove Straight blue from My drills' });
    await waitFor(async () =>
      expect(await readDrillRows(app)).toMatchObject([
        { catalogId: 'straight-blue', isDeleted: false },
      ]),
    );
  });
});

describe('detail', () => {
  test('the full-screen diagram describes the balls', async () => {
    await openLibrary();
    await press(/Soft screw/);

    await press('Show the table full screen');

    expect(
      screen.getByRole('img', { name: /Blue: 178 cm from the baulk cushion/ }),
    ).toBeOnTheScreen();
  });

  test('"Practise now" opens the logger with the drill', async () => {
    await openLibrary();
    await press(/Soft screw/);

    await press('Practise now');

    await screen.findByRole('button', { name: /Made it/ });
    expect(screen.getByRole('heading', { name: 'Soft screw' })).toBeOnTheScreen();
  });

  test('shows the logged rate of the drill', async () => {
    await openLibrary({ createRecords: createRecordsWithResult });

    await press(new RegExp(OWN_DRILL_NAME));

    expect(await screen.findByText('65.0% from 20 attempts')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('a drill created offline reaches the server after reconnecting', async () => {
    const app = await openLibrary({});
    await app.setOnline(false);
    await startNewDrill('  Baulk cushion  ');
    await press('Save drill');
    await screen.findByRole('heading', { name: 'Baulk cushion' });

    await app.setOnline(true);

    await waitFor(async () =>
      expect(await readDrillRows(app)).toMatchObject([
        { name: 'Baulk cushion', category: 'safety', targetAttempts: 10, balls: null },
      ]),
    );
  });

  test('each invalid field shows its own message', async () => {
    await openLibrary({});
    await press('New drill');
    await typeInto('Set-up and notes (optional)', 'x'.repeat(1001));
    await typeInto('Attempts in a set', '1,5');

    await press('Save drill');

    expect(screen.getByText('Give the drill a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the skill that it trains.')).toBeOnTheScreen();
    expect(screen.getByText('Use 1000 characters at most.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number, using digits only.')).toBeOnTheScreen();
  });

  test('the library lists a catalogue drill under its edited name', async () => {
    await openLibrary();
    await press(/Soft screw/);
    await press('Edit drill');
    await typeInto('Name', 'Tuesday screw');

    await press('Save drill');
    await screen.findByRole('heading', { name: 'Tuesday screw' });
    await press('Back');

    expect(await screen.findByRole('button', { name: /Tuesday screw/ })).toBeOnTheScreen();
  });

  test('leaving with unsaved input asks first', async () => {
    await openLibrary({});
    await startNewDrill('Baulk cushion');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
