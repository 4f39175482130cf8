import { screen } from '@testing-library/react-native';

import { createTestAccount } from '../support/createTestAccount.js';
import { renderApp } from '../support/renderApp.js';
import { press, typeInto } from '../support/userActions.js';

test('acceptance check 1: Onboarding', async () => {
  await renderApp({ account: await createTestAccount({ profile: null }) });

  await typeInto('Your name', 'Club Player');
  await press('Club', 'radio');
  await typeInto('Town or city', 'Łódź');
  await press('Start training');
  await press('Profile and settings');

  expect(await screen.findByText('Club')).toBeOnTheScreen();
  expect(screen.getByText('Łódź')).toBeOnTheScreen();
});
