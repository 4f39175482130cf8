import { screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../../dev/emulatorAdmin.js';
import { createTestAccount } from '../support/createTestAccount.js';
import { renderApp } from '../support/renderApp.js';
import { press, typeInto } from '../support/userActions.js';

test('acceptance check 1: Onboarding', async () => {
  const account = await createTestAccount({ profile: null });
  await renderApp({ account });

  await typeInto('Your name', 'Marta Kowal');
  await press('Continue');
  await press('Club', 'radio');
  await press('Continue');
  await typeInto('Town or city', 'Łódź');
  await press('Start training');

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
  await press('Profile and settings');
  expect(await screen.findByText('Club')).toBeOnTheScreen();
  expect(screen.getByText('Łódź')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readDocument(`profiles/${account.userId}`)).toMatchObject({
      level: 'club',
      city: 'Łódź',
      country: 'PL',
    }),
  );
});
