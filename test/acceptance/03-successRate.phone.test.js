import { screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderApp.js';
import { addResult, openFreePractice } from '../support/sessionActions.js';
import { press } from '../support/userActions.js';

test('acceptance check 3: Success rate', async () => {
  await renderHome();
  await openFreePractice();

  await addResult({ index: 0, name: 'Straight blue', attempts: '20', successes: '13' });
  await addResult({ index: 1, name: 'Stun', attempts: '10', successes: '5' });
  await press('Save session');

  expect(await screen.findByRole('img', { name: /^Success rate: 60\.0%/ })).toBeOnTheScreen();
});
