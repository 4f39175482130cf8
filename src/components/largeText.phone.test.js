import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderHome } from '../../test/support/renderApp.js';
import { openTab, press } from '../../test/support/userActions.js';

const defaultWindow = Dimensions.get('window');

function setWindow(fields) {
  return act(async () => Dimensions.set({ window: { ...defaultWindow, ...fields } }));
}

async function openLogger() {
  await renderHome();
  await openTab('Progress');
  await press('Log a session');
}

async function getLanguageRow() {
  await renderHome();
  await press('Profile and settings');
  return screen.findByRole('button', { name: /Language/ });
}

afterEach(() => setWindow({}));

test('text that scrolls grows to 200%', async () => {
  await openLogger();

  expect(await screen.findByText('Add a drill')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('the text of a fixed footer grows to 130%', async () => {
  await openLogger();

  expect(await screen.findByText('Save session')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test('a row wraps at 200% on a 390-point screen', async () => {
  await setWindow({ width: 390, fontScale: 2 });

  expect(await getLanguageRow()).toHaveStyle({ flexWrap: 'wrap' });
});

test('a row does not wrap at 100% on a 320-point screen', async () => {
  await setWindow({ width: 320, fontScale: 1 });

  expect(await getLanguageRow()).not.toHaveStyle({ flexWrap: 'wrap' });
});
