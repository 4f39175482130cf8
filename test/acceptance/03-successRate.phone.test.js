import { screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderApp.js';
import { openTab, press, typeInto } from '../support/userActions.js';

async function addResult({ index, name, attempts, successes }) {
  await press('Add a drill');
  await press(name);
  await typeInto('Attempts', attempts, index);
  await typeInto('Successes', successes, index);
}

test('acceptance check 3: Success rate', async () => {
  await renderHome();
  await openTab('Progress');
  await press('Log a session');

  await addResult({ index: 0, name: 'Straight blue', attempts: '20', successes: '13' });
  await addResult({ index: 1, name: 'Stun', attempts: '10', successes: '5' });
  await press('Save session');

  expect(await screen.findByText('60.0%')).toBeOnTheScreen();
});
