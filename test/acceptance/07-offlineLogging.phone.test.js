import { screen } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';
import { renderHome } from '../support/renderApp.js';
import { addResult, openFreePractice, waitForRows } from '../support/sessionActions.js';
import { press, setAppState } from '../support/userActions.js';

async function logSessionOffline() {
  const app = await renderHome();
  await app.setOnline(false);
  await openFreePractice();
  await addResult({ name: 'Stun', attempts: '10', successes: '7' });
  await press('Save session');
  await screen.findByText('Session saved');
  return app;
}

// waitForRows times out after 30 seconds, which is the limit in the specification.
test('acceptance check 7: Offline logging', async () => {
  const { account, setOnline } = await logSessionOffline();
  expect(await readRows('loggedSessions', account.userId)).toEqual([]);

  await setOnline(true);

  await waitForRows(account, 'sessionDrills', [{ drillId: 'stun', attempts: 10, successes: 7 }]);
  expect(await readRows('loggedSessions', account.userId)).toMatchObject([{ drillCount: 1 }]);
});

test('pushes a session that was saved offline before a restart', async () => {
  const app = await logSessionOffline();

  const restartedApp = await app.restart();
  await screen.findAllByRole('tab');
  await restartedApp.setOnline(true);
  await setAppState('active');

  await waitForRows(app.account, 'loggedSessions', [{ drillCount: 1 }]);
});
