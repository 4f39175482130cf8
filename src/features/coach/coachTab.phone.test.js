import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeDocuments } from '../../../dev/emulatorAdmin.js';
import {
  createSampleConversations,
  createThreadDocuments,
} from '../../../dev/seed/createSampleConversations.js';
import { createSampleTraining } from '../../../dev/seed/createSampleTraining.js';
import {
  askCoach,
  findCompleteReply,
  interceptCoachSend,
} from '../../../test/support/coachActions.js';
import { createTestAccount } from '../../../test/support/createTestAccount.js';
import { renderApp, renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { press, typeInto } from '../../../test/support/userActions.js';

const QUESTION = 'How do I stun the white?';

function recordRequests() {
  const requests = [];
  interceptCoachSend(({ request, sendRequest }) => {
    requests.push(request);
    return sendRequest();
  });
  return requests;
}

test('a question is sent with the topic, level, stats by skill and plan', async () => {
  await renderHome({ createRecords: createSampleTraining });
  const requests = recordRequests();

  await press('Tactics', 'checkbox');
  await askCoach(QUESTION);
  await findCompleteReply();

  expect(requests[0].context).toMatchObject({
    topic: 'tactics',
    level: 'club',
    recentStats: { successRateByCategory: { potting: expect.any(Number) } },
    activePlanSummary: expect.stringContaining('sessions done'),
  });
});

test('a starter question from the results starts one conversation on a double tap', async () => {
  await renderHome({ createRecords: createSampleTraining });
  const requests = recordRequests();
  const starter = await screen.findByRole('button', { name: /Your weakest area/ });

  await act(async () => fireEvent.press(starter));
  await act(async () => fireEvent.press(starter));
  await findCompleteReply();

  expect(requests).toHaveLength(1);
});

test('declining consent sends nothing and keeps the text', async () => {
  await renderHome({ profile: { aiConsentAt: null } });
  const requests = recordRequests();

  await askCoach(QUESTION);
  await press('Not now');

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('giving consent sends the question', async () => {
  await renderHome({ profile: { aiConsentAt: null } });

  await askCoach(QUESTION);
  await press('I agree');

  expect(await screen.findByText(/Fake coach/)).toBeOnTheScreen();
});

test('an answered question leaves no draft on the phone', async () => {
  const { storage } = await renderHome();

  await askCoach(QUESTION);
  await findCompleteReply();

  await waitFor(async () => {
    expect((await storage.getAllKeys()).filter((key) => key.includes('/draft/'))).toEqual([]);
  });
});

test('text over 1,000 characters is kept and cannot be sent', async () => {
  await renderHome();

  await typeInto('Ask your coach', 'a'.repeat(1003));

  expect(screen.getByText('Keep it to 1,000 characters: that’s 3 too many.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline disables sending and shows a banner', async () => {
  const app = await renderHome();
  await typeInto('Ask your coach', QUESTION);

  await app.setOnline(false);

  expect(screen.getByText('You’re offline. The coach needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a launch on a stalled network shows the conversations and the typed text', async () => {
  const account = await createTestAccount();
  await writeDocuments(createSampleConversations(account));
  const app = await renderApp({ account });
  await screen.findByText('When is safety the better shot?');
  await typeInto('Ask your coach', QUESTION);

  testFetch.intercept(({ url, sendRequest }) =>
    url.includes('/documents') ? new Promise(() => {}) : sendRequest(),
  );
  await app.restart();

  expect(await screen.findByText('When is safety the better shot?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('All conversations reaches a thread that the tab does not show', async () => {
  const account = await createTestAccount();
  await writeDocuments(
    [1, 2, 3, 4, 5, 6].flatMap((number) =>
      createThreadDocuments({
        userId: account.userId,
        key: `thread-${number}`,
        questions: [`Question ${number}`],
        updatedAt: number * 1000,
      }),
    ),
  );
  await renderApp({ account });
  await screen.findByText('Question 6');
  expect(screen.queryByText('Question 1')).toBeNull();

  await press('All conversations');

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});
