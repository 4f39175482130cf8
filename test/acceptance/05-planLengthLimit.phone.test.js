import { screen } from '@testing-library/react-native';

import { readRows } from '../../dev/emulatorAdmin.js';
import { renderHome } from '../support/renderApp.js';
import { openTab, press, slideTo, typeInto } from '../support/userActions.js';

test('acceptance check 5: Plan length limit', async () => {
  const { account } = await renderHome();
  await openTab('Plans');
  await press('New plan');

  await typeInto('Length in days', '31');

  expect(screen.getByLabelText('Length in days')).toHaveDisplayValue('30');
  expect(screen.getByText('A plan can be 30 days long at most.')).toBeOnTheScreen();

  await slideTo('Sessions a week', 7);
  await press('Build my plan');
  await press('Save plan');
  await screen.findByRole('button', { name: 'Start session' });

  const sessions = await readRows('plannedSessions', account.userId);
  expect(await readRows('plans', account.userId)).toMatchObject([{ lengthDays: 30 }]);
  expect(Math.max(...sessions.map(({ dayIndex }) => dayIndex))).toBe(30);
});
