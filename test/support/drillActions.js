import { screen } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';
import { createSampleDrills } from '../../dev/seed/createSampleDrills.js';

import { renderHome } from './renderApp.js';
import { openTab, press, typeInto } from './userActions.js';

export async function openLibrary(accountOptions = { createRecords: createSampleDrills }) {
  const app = await renderHome(accountOptions);
  await openTab('Plans');
  await press(/My drills/);
  return app;
}

export async function openCatalog() {
  const app = await openLibrary({});
  await press('Browse the catalogue');
  await screen.findByText('Straight blue');
  return app;
}

/** Opens the form from the library and fills in its required fields. */
export async function startNewDrill(name) {
  await press('New drill');
  await typeInto('Name', name);
  await press('Safety', 'radio');
}

export function readDrillRows(app) {
  return readRows('drills', app.account.userId);
}
