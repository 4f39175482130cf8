import { act, screen } from '@testing-library/react-native';

import { runIdleCallbacks } from '../../test/fakes/idleCallbacks.js';
import { renderHome } from '../../test/support/renderApp.js';
import { testFetch } from '../../test/support/testFetch.js';

const HIDDEN_TAB_TITLES = ['Plans', 'Progress', 'Tournaments', 'Mindset'];

function listMountedTabTitles() {
  const headings = screen.getAllByRole('heading', { includeHiddenElements: true });
  return HIDDEN_TAB_TITLES.filter((title) =>
    headings.some(({ props }) => props.children === title),
  );
}

async function runIdlePeriods(count) {
  for (let index = 0; index < count; index += 1) {
    await act(async () => runIdleCallbacks());
  }
}

test('launch mounts no tab but the first', async () => {
  await renderHome();

  expect(listMountedTabTitles()).toEqual([]);
});

test('each idle period mounts one more tab', async () => {
  await renderHome();

  await runIdlePeriods(2);

  expect(listMountedTabTitles()).toEqual(['Plans', 'Progress']);
});

test('a preloaded Tournaments tab reads no listing', async () => {
  await renderHome();
  const requestBodies = [];
  testFetch.intercept(({ options, sendRequest }) => {
    requestBodies.push(options.body);
    return sendRequest();
  });

  await runIdlePeriods(HIDDEN_TAB_TITLES.length);

  expect(listMountedTabTitles()).toEqual(HIDDEN_TAB_TITLES);
  expect(requestBodies.join()).not.toContain('"tournaments"');
});
