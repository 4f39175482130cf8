import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, typeInto } from './userActions.js';

export async function searchFor(text) {
  await openTab('Tournaments');
  await typeInto('Search tournaments', text);
}

export async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Opens a listing from `createTestTournaments` through the search. */
export async function openTournament({ name, venue }) {
  await searchFor(venue);
  await pressText(name);
  await screen.findByText('When');
}

export async function openSavedList() {
  await openTab('Tournaments');
  await press('Saved', 'radio');
}
