import { screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderApp.js';
import { openFreePractice } from '../support/sessionActions.js';
import { press, typeInto } from '../support/userActions.js';

test('acceptance check 4: Break validation', async () => {
  await renderHome();
  await openFreePractice();

  await typeInto('Highest break', '150');
  await press('Save session');

  expect(await screen.findByText('Maximum break is 147.')).toBeOnTheScreen();
  await press('Close');
  expect(await screen.findByText('Log your first session')).toBeOnTheScreen();
});
