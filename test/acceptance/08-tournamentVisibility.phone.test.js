import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createTestAccount } from '../support/createTestAccount.js';
import { pickStartDateNextMonth } from '../support/listingActions.js';
import {
  deleteEditorListings,
  EDITOR_PROFILE,
  writeEditorListings,
} from '../support/listingDocuments.js';
import { renderApp } from '../support/renderApp.js';
import { openTab, press, typeInto } from '../support/userActions.js';

// Other tests publish to the same database, so the search text narrows it to this test's listings.
const MARKER = randomUUID().slice(0, 8);
const SHEFFIELD_NAME = `Steel City Open ${MARKER}`;
const EARLIER_NAME = `Leeds Open ${MARKER}`;

let app;
let editor;

afterEach(() => deleteEditorListings(editor.userId));

async function openTournamentsAs(account) {
  await act(() => app.auth.signIn(account));
  app = await app.restart();
  await openTab('Tournaments');
}

async function searchNearMyCity(player) {
  await openTournamentsAs(player);
  await typeInto('Search tournaments', MARKER);
  await screen.findByRole('checkbox', { name: 'Near my city: Sheffield', checked: true });
  await screen.findByText(EARLIER_NAME);
}

function listResultNames() {
  return screen.getAllByText(new RegExp(`Open ${MARKER}$`)).map((text) => text.props.children);
}

test('acceptance check 8: Tournament visibility', async () => {
  editor = await createTestAccount({ profile: EDITOR_PROFILE });
  const player = await createTestAccount({ profile: { city: 'Sheffield', country: 'UK' } });
  await writeEditorListings(editor.userId, [
    { name: EARLIER_NAME, status: 'published', daysAhead: 1 },
  ]);

  app = await renderApp({ account: editor });
  await openTab('Tournaments');
  await press('My listings');
  await press('New listing');
  await typeInto('Name', SHEFFIELD_NAME);
  await typeInto('Town or city', 'Sheffield');
  await pickStartDateNextMonth();
  await press('Publish');
  await screen.findByText('Published. Players can find it now.');

  await searchNearMyCity(player);
  await screen.findByText(SHEFFIELD_NAME);
  expect(listResultNames()).toEqual([SHEFFIELD_NAME, EARLIER_NAME]);

  await openTournamentsAs(editor);
  await press('My listings');
  await press(`Options for ${SHEFFIELD_NAME}`);
  await press('Withdraw');
  await screen.findByText(`Withdraw ${SHEFFIELD_NAME}?`);
  await press('Withdraw');
  await screen.findByText('Withdrawn from search');

  await searchNearMyCity(player);
  expect(listResultNames()).toEqual([EARLIER_NAME]);
});
