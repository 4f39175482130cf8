import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { BackHandler } from 'react-native';

import { pickStartDateNextMonth } from '../../../test/support/listingActions.js';
import {
  deleteEditorListings,
  EDITOR_PROFILE,
  readEditorListings,
  writeEditorListings,
} from '../../../test/support/listingDocuments.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { openTab, press, typeInto } from '../../../test/support/userActions.js';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SEASON = [
  'Name\tCountry\tCity\tStart date\tLevel',
  'Spring Cup\tEngland\tYork\t14/03/2090\tClub',
  'Summer Cup\tUK\tHull\t20/06/2090\tOpen',
].join('\n');

let editorId;

afterEach(() => deleteEditorListings(editorId));

async function openMyListings(listings = []) {
  const app = await renderHome({ profile: EDITOR_PROFILE });
  editorId = app.account.userId;
  await writeEditorListings(editorId, listings);
  await openTab('Tournaments');
  await press('My listings');
  return app;
}

async function openDraftMenu(fields) {
  await openMyListings([fields]);
  await press('Drafts', 'radio');
  await press('Options for Winter Open');
}

async function fillNewListing() {
  await press('New listing');
  await typeInto('Name', ' Spring Cup ');
  await typeInto('Town or city', 'York');
  return pickStartDateNextMonth();
}

async function previewRows(text) {
  await press('Paste rows');
  await typeInto('Rows', text);
  await press('Preview');
}

describe('the form', () => {
  test('saves a one-day draft', async () => {
    await openMyListings();
    const date = await fillNewListing();
    await typeInto('Link (optional)', 'example.org/cup');

    await press('Save draft');

    await screen.findByRole('button', { name: 'Options for Spring Cup' });
    expect(await readEditorListings(editorId)).toMatchObject([
      { status: 'draft', startDate: date, endDate: date, infoUrl: 'https://example.org/cup' },
    ]);
  });

  test('shows each error beside its field', async () => {
    await openMyListings();
    await press('New listing');
    await typeInto('Link (optional)', 'ftp://example.org');

    await press('Publish');

    expect(screen.getByText('Give the tournament a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the first day.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
  });

  test('keeps the input when a save fails offline', async () => {
    const app = await openMyListings();
    await fillNewListing();
    await app.setOnline(false);

    await press('Save draft');

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Spring Cup ');
  });

  test('stores one listing when a save is repeated after a lost response', async () => {
    await openMyListings();
    await fillNewListing();
    testFetch.intercept(async ({ sendRequest }) => {
      await sendRequest();
      throw new TypeError('Network request failed');
    });
    await press('Save draft');
    await screen.findByText('You’re offline. Connect and try again.');
    testFetch.reset();

    await press('Save draft');

    await screen.findByText('Draft saved');
    expect(await readEditorListings(editorId)).toHaveLength(1);
  });

  test('asks before leaving with unsaved input', async () => {
    await openMyListings();
    await fillNewListing();

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('edits a withdrawn listing without publishing it', async () => {
    await openMyListings([{ status: 'withdrawn' }]);
    await press('Withdrawn', 'radio');
    await press(/^Winter Open/);
    await typeInto('Name', 'Winter Classic');

    await press('Save changes');

    await screen.findByText('Changes saved');
    expect(await readEditorListings(editorId)).toMatchObject([
      { name: 'Winter Classic', status: 'withdrawn' },
    ]);
  });
});

describe('My listings', () => {
  test('publishes a draft', async () => {
    await openDraftMenu({});

    await press('Publish');

    await screen.findByText('No drafts');
    expect(await readEditorListings(editorId)).toMatchObject([{ status: 'published' }]);
  });

  test('refuses to publish a finished draft', async () => {
    await openDraftMenu({ daysAhead: -2 });

    await press('Publish');

    expect(await screen.findByText(/^Its dates have passed/)).toBeOnTheScreen();
  });

  test('deletes a draft after confirmation', async () => {
    await openDraftMenu({});
    await press('Delete draft');
    await screen.findByText('Delete Winter Open?');

    await press('Delete draft');

    await screen.findByText('No drafts');
    expect(await readEditorListings(editorId)).toEqual([]);
  });

  test('duplicates a listing onto a new date', async () => {
    await openDraftMenu({ daysAhead: -2 });
    await press('Duplicate');
    const startDate = await pickStartDateNextMonth();

    await press('Save draft');

    await screen.findByText('Draft saved');
    const listings = await readEditorListings(editorId);
    expect(listings).toHaveLength(2);
    expect(listings).toContainEqual(expect.objectContaining({ startDate, venue: 'The Long Rest' }));
  });

  test('publishes all upcoming drafts and leaves a finished one', async () => {
    await openMyListings([{ daysAhead: 5 }, { daysAhead: 9 }, { daysAhead: -2 }]);
    await press('Drafts', 'radio');
    await press('Publish all (2)');

    await press('Publish');

    await screen.findByText('2 tournaments published');
    const statuses = (await readEditorListings(editorId)).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['draft', 'published', 'published']);
  });
});

describe('the import', () => {
  test('saves the rows on the clipboard as drafts', async () => {
    Clipboard.getStringAsync.mockResolvedValue(SEASON);
    await openMyListings();
    await press('Paste rows');
    await press('Paste from clipboard');
    await press('Preview');

    await press('Save 2 drafts');

    expect(await screen.findByRole('button', { name: 'Publish all (2)' })).toBeOnTheScreen();
  });

  test('offers nothing to save when the same rows are pasted again', async () => {
    await openMyListings();
    await previewRows(SEASON);
    await press('Save 2 drafts');

    await previewRows(SEASON);

    expect(await screen.findByText('Already in your listings (2)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Save \d/ })).toBeNull();
  });

  test('skips a row that another phone saved after the preview', async () => {
    await openMyListings();
    await screen.findByText('Nothing published');
    await previewRows(SEASON);
    const dates = { startDate: '2090-03-14', endDate: '2090-03-14' };
    await writeEditorListings(editorId, [{ name: 'Spring Cup', city: 'York', ...dates }]);

    await press('Save 2 drafts');

    await screen.findByText('1 draft saved');
    expect(await readEditorListings(editorId)).toHaveLength(2);
  });

  test('names the row and the column of an error', async () => {
    await openMyListings();

    await previewRows(SEASON.replace('20/06', '31/06'));

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Start date: “31\/06\/2090” isn’t a date/)).toBeOnTheScreen();
  });

  test('system back returns from the preview to the text', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMyListings();
    await previewRows(SEASON);
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByLabelText('Rows').props.value).toBe(SEASON);
  });

  test('keeps the text for fixing after saving only the valid rows', async () => {
    const text = SEASON.replace('20/06', '31/06');
    await openMyListings();
    await previewRows(text);

    await press('Save 1 draft');
    await press('Edit rows');

    expect(screen.getByLabelText('Rows').props.value).toBe(text);
  });
});
