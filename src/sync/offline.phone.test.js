import { screen, waitFor } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';
import { renderHome } from '../../test/support/renderApp.js';
import { openTab, press, setAppState } from '../../test/support/userActions.js';

test('pushes a session that was saved offline before a restart', async () => {
  const app = await renderHome();
  await app.setOnline(false);
  await openTab('Progress');
  await press('Log a session');
  await press('Save session');
  await screen.findByText('Session saved');

  const restartedApp = await app.restart();
  await screen.findAllByRole('tab');
  await restartedApp.setOnline(true);
  await setAppState('active');

  await waitFor(async () =>
    expect(await readRows('loggedSessions', app.account.userId)).toHaveLength(1),
  );
});
