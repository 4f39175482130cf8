import { screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderApp.js';
import { openTab, press, typeInto } from '../support/userActions.js';

test('acceptance check 4: Break validation', async () => {
  await renderHome();
  await openTab('Progress');
  await press('Log a session');

  await typeInto('Highest break', '150');
  await press('Save session');

  expect(await screen.findByText('Maximum break is 147.')).toBeOnTheScreen();
  expect(screen.queryByText('Session saved')).toBeNull();
});
