import { screen } from '@testing-library/react-native';

import { createTestAccount } from '../../../test/support/createTestAccount.js';
import { renderApp } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { press, typeInto } from '../../../test/support/userActions.js';

async function openLevelStep() {
  await renderApp({ account: await createTestAccount({ profile: null }) });
  await typeInto('Your name', 'Marta');
  await press('Continue');
}

async function openCityStep() {
  await openLevelStep();
  await press('Club', 'radio');
  await press('Continue');
}

test('asks for a level before continuing', async () => {
  await openLevelStep();

  await press('Continue');

  expect(await screen.findByText('Choose the level closest to your game.')).toBeOnTheScreen();
});

test('keeps the name when going back a step', async () => {
  await openLevelStep();

  await press('Back');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Marta');
});

test('a suggested town fills the city and the country', async () => {
  await openCityStep();

  await typeInto('Town or city', 'sheff');
  await press('Sheffield');

  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Sheffield');
  expect(screen.getByRole('radio', { name: 'United Kingdom' })).toBeChecked();
});

test('accepts a town that is not in the list', async () => {
  await openCityStep();

  await typeInto('Town or city', 'Little Snoring');
  await press('Start training');

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

test('does not open while the server cannot confirm that the profile is missing', async () => {
  testFetch.intercept(({ url, sendRequest }) =>
    url.includes('/databases/') ? Promise.reject(new TypeError('Network failed')) : sendRequest(),
  );

  await renderApp({ account: await createTestAccount({ profile: null }) });

  expect(await screen.findByText(/needs a connection once/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});
