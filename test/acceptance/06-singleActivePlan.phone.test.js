import { screen } from '@testing-library/react-native';

import { readDocument, readRows } from '../../dev/emulatorAdmin.js';
import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { renderHome } from '../support/renderApp.js';
import { openTab, press } from '../support/userActions.js';

test('acceptance check 6: Single active plan', async () => {
  const { account } = await renderHome({
    createRecords: (seed) => createSampleTraining({ ...seed, sessionCount: 2 }),
  });
  const [oldPlan] = await readRows('plans', account.userId);
  await openTab('Plans');
  await press('New plan');
  await press('Build my plan');

  await press('Save plan');

  expect(await screen.findByText('Archive your current plan?')).toBeOnTheScreen();

  await press('Archive and save');
  await screen.findByRole('button', { name: 'Start session' });
  await press('Back');
  await press('Archived', 'radio');

  const { activePlanId } = await readDocument(`profiles/${account.userId}`);
  expect(await screen.findByText(oldPlan.title)).toBeOnTheScreen();
  expect(await readDocument(`plans/${oldPlan.id}`)).toMatchObject({ status: 'archived' });
  expect(await readDocument(`plans/${activePlanId}`)).toMatchObject({ status: 'active' });
});
