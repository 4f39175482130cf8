import { screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderApp.js';
import { openTab } from '../support/userActions.js';

test('acceptance check 2: Empty progress', async () => {
  await renderHome();

  await openTab('Progress');

  expect(await screen.findByText('Log your first session')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});
