import { screen } from '@testing-library/react-native';

import { createFakeCalendarService } from '../fakes/createFakeCalendarService.js';
import { createTestTournaments } from '../support/createTestTournaments.js';
import { renderHome } from '../support/renderApp.js';
import { openTournament } from '../support/tournamentActions.js';

const tournaments = createTestTournaments();

afterEach(tournaments.deleteAll);

test('acceptance check 10: Calendar permission refused', async () => {
  const [listing] = await tournaments.write({});
  await renderHome({}, { calendar: createFakeCalendarService({ permission: 'denied' }) });

  await openTournament(listing);

  expect(await screen.findByText(/^Calendar access is off.*phone’s settings\.$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(screen.queryByText('Add to calendar')).toBeNull();
});
