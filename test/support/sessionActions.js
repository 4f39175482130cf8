import { waitFor } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';

import { openTab, press, typeInto } from './userActions.js';

export async function openFreePractice() {
  await openTab('Progress');
  await press('Log a session');
}

/** Adds a drill to the session form and types its totals. `index` is its position in the form. */
export async function addResult({ index = 0, name, attempts, successes }) {
  await press('Add a drill');
  await typeInto('Search drills', name);
  await press(name);
  await typeInto('Attempts', attempts, index);
  await typeInto('Successes', successes, index);
}

/** Opens the detail of the session in Progress's history that is `minutes` (under 60) long. */
export async function openSessionDetail(minutes) {
  await openTab('Progress');
  await press(new RegExp(`^${minutes} min`));
}

/** Waits until the account's rows in `collection` on the server match `expectedRows`. */
export function waitForRows({ userId }, collection, expectedRows) {
  return waitFor(async () =>
    expect(await readRows(collection, userId)).toMatchObject(expectedRows),
  );
}
