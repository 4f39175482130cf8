import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share, StyleSheet } from 'react-native';

import {
  createTestTournaments,
  getDatesFromToday,
} from '../../../test/support/createTestTournaments.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { openTournament, pressText, searchFor } from '../../../test/support/tournamentActions.js';
import { openTab, press, typeInto } from '../../../test/support/userActions.js';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const tournaments = createTestTournaments();

afterEach(tournaments.deleteAll);

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

function listResultNames() {
  return screen
    .queryAllByText(/^\w+ Cup$/)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((text) => text.props.children);
}

function expectResults(names) {
  return waitFor(() => expect(listResultNames()).toEqual(names));
}

function isSearchRequest({ url, options }) {
  return url.includes(':runQuery') && options.body.includes('"tournaments"');
}

describe('search', () => {
  test('lists "Łódź" first for a player in "lodz", and by date with the toggle off', async () => {
    await tournaments.write(
      { name: 'Home Cup', ...getDatesFromToday(30) },
      { name: 'Away Cup', city: 'Warszawa', ...getDatesFromToday(10) },
    );
    await renderHome({ profile: { city: 'lodz' } });
    await searchFor(tournaments.searchText);
    await screen.findByText('In lodz');
    await screen.findByText('Warszawa · 117 km away');
    await expectResults(['Home Cup', 'Away Cup']);

    await press('Near my city: lodz', 'checkbox');

    await expectResults(['Away Cup', 'Home Cup']);
  });

  test('hides drafts, withdrawn and past tournaments, but not one in progress', async () => {
    await tournaments.write(
      { name: 'Draft Cup', status: 'draft' },
      { name: 'Withdrawn Cup', status: 'withdrawn' },
      { name: 'Past Cup', ...getDatesFromToday(-3) },
      { name: 'Current Cup', ...getDatesFromToday(-1, 3) },
    );
    await renderHome();

    await searchFor(tournaments.searchText);

    await expectResults(['Current Cup']);
    expect(screen.getByText('On now')).toBeOnTheScreen();
  });

  test('offers to widen a search that only the default filters leave empty', async () => {
    await tournaments.write({ name: 'Elite Cup', level: 'advanced' });
    await renderHome();
    await searchFor(tournaments.searchText);
    await screen.findByText('No tournaments match');

    await press('Widen the search');

    await expectResults(['Elite Cup']);
  });

  test('filters by the country, level and dates chosen in the sheets', async () => {
    const british = { country: 'UK', city: 'Leeds', level: 'beginner' };
    await tournaments.write(
      { name: 'Polish Cup' },
      { name: 'Early Cup', ...british },
      { name: 'Late Cup', ...british, ...getDatesFromToday(60) },
    );
    await renderHome();
    await searchFor(tournaments.searchText);

    await press('Country: Poland');
    await press('United Kingdom', 'radio');
    await press('Beginner', 'checkbox');
    await press('Done');
    await press('Dates: Any date');
    await press('Next 30 days', 'radio');
    await press('Done');

    await expectResults(['Early Cup']);
  });

  test('finds a match beyond the first page, and reads nothing for a keystroke', async () => {
    const earlier = Array.from({ length: 55 }, () => ({ name: 'Filler', level: 'advanced' }));
    await tournaments.write(...earlier, { name: 'Last Cup', ...getDatesFromToday(900) });
    await renderHome();
    await searchFor(tournaments.searchText);
    await expectResults(['Last Cup']);
    const requests = [];
    testFetch.intercept((request) => {
      requests.push(request);
      return request.sendRequest();
    });

    await typeInto('Search tournaments', `${tournaments.searchText} nothing`);

    await screen.findByText('No tournaments match');
    expect(requests.filter(isSearchRequest)).toEqual([]);
  });

  test('says that it needs a connection, and loads when it returns', async () => {
    await tournaments.write({ name: 'Online Cup' });
    const app = await renderHome();
    await app.setOnline(false);
    await searchFor(tournaments.searchText);
    expect(await screen.findByText(/^Tournament search needs a connection/)).toBeOnTheScreen();

    await app.setOnline(true);

    await expectResults(['Online Cup']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isEditor %s, shows %i entry to My listings', async (isEditor, expectedCount) => {
    await renderHome({ profile: { isEditor } });

    await openTab('Tournaments');

    await screen.findByLabelText('Search tournaments');
    expect(screen.queryAllByRole('button', { name: 'My listings' })).toHaveLength(expectedCount);
  });
});

describe('detail', () => {
  test('opens the organiser’s link', async () => {
    const [listing] = await tournaments.write({});
    await renderHome();
    await openTournament(listing);

    await pressText('example.org/test-open');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/test-open');
  });

  test('"Build a plan for it" fills the generator’s target date', async () => {
    const [listing] = await tournaments.write({ startDate: '2099-11-14', endDate: '2099-11-15' });
    await renderHome();
    await openTournament(listing);

    await pressText('Build a plan for it');

    expect(await screen.findByRole('button', { name: /: 14 Nov 2099$/ })).toBeOnTheScreen();
  });

  test('shares the name, dates, location and link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const [listing] = await tournaments.write({ startDate: '2099-11-14', endDate: '2099-11-15' });
    await renderHome();
    await openTournament(listing);

    await press('Share');

    expect(share.mock.calls[0][0].message.split('\n')).toEqual([
      'Test Open',
      'Saturday 14 November – Sunday 15 November 2099',
      `${listing.venue}, Łódź`,
      'https://example.org/test-open',
    ]);
  });

  test('says that a listing was withdrawn after the search, and drops it from the results', async () => {
    const [listing] = await tournaments.write({ name: 'Gone Cup' });
    await renderHome();
    await searchFor(tournaments.searchText);
    await expectResults(['Gone Cup']);
    await tournaments.write({ ...listing, status: 'withdrawn' });

    await pressText('Gone Cup');
    await screen.findByText('No longer listed');
    await press('Find a tournament');

    expect(await screen.findByText('No tournaments match')).toBeOnTheScreen();
  });
});
