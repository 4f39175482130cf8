import { screen } from '@testing-library/react-native';

import { createResult, createSession } from '../support/progressRecords.js';
import { renderHome } from '../support/renderApp.js';
import { openSessionDetail, waitForRows } from '../support/sessionActions.js';
import { createLoggedPlanRecords } from '../support/sessionRecords.js';
import { openTab, press } from '../support/userActions.js';

function createRecords(seed) {
  const records = createLoggedPlanRecords(seed);
  records.loggedSessions.push(createSession(seed.today, { results: [createResult(5, 10)] }));
  return records;
}

test('acceptance check 12: Delete a session', async () => {
  const { account } = await renderHome({ createRecords });
  await openTab('Progress');
  await screen.findByRole('img', { name: /^Success rate: 60\.0%/ });

  await openSessionDetail(30);
  await press('Delete session');
  await press('Delete');

  expect(await screen.findByRole('img', { name: /^Success rate: 50\.0%/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^30 min/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  await waitForRows(account, 'plannedSessions', [{ status: 'pending', loggedSessionId: null }]);
  await waitForRows(account, 'sessionDrills', [{ attempts: 10, successes: 5 }]);
});
