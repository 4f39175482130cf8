import { INJURY_NOTICES, parseCoachReply } from '@baulkline/domain';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { readDocument, readRows, writeDocuments } from '../../../dev/emulatorAdmin.js';
import { createThreadDocuments } from '../../../dev/seed/createSampleConversations.js';
import {
  askCoach,
  findCompleteReply,
  interceptCoachSend,
} from '../../../test/support/coachActions.js';
import { createStreamedResponse } from '../../../test/support/createStreamedResponse.js';
import { createTestAccount } from '../../../test/support/createTestAccount.js';
import { renderApp, renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { press } from '../../../test/support/userActions.js';

jest.mock('expo-clipboard');
// Each render of a reply parses it, so the calls count the renders.
jest.mock('../../../functions/domain/coach/parseCoachReply.js', () => {
  const actual = jest.requireActual('../../../functions/domain/coach/parseCoachReply.js');
  return { ...actual, parseCoachReply: jest.fn(actual.parseCoachReply) };
});

const QUESTION = 'Why do I miss long pots?';
const INJURY_QUESTION = 'My neck hurts';

async function openStoredThread(questions = [QUESTION]) {
  const account = await createTestAccount();
  const { userId } = account;
  await writeDocuments(
    createThreadDocuments({ userId, key: 'stored', questions, updatedAt: 1000 }),
  );
  await renderApp({ account });
  await press(questions[0]);
  await screen.findAllByRole('button', { name: 'Copy the reply' });
  return account;
}

function interceptWithStream() {
  const stream = createStreamedResponse();
  interceptCoachSend(() => stream.response);
  return stream;
}

async function askAndCutReply(question) {
  const stream = interceptWithStream();
  await askCoach(question);
  stream.sendEvent({ message: 'Pause at the' });
  await screen.findByText('Pause at the');
  stream.end();
  await screen.findByRole('button', { name: 'Retry' });
  testFetch.reset();
}

test('the typing state shows until the reply is complete', async () => {
  await renderHome();
  const stream = interceptWithStream();

  await askCoach(QUESTION);
  expect(await screen.findByLabelText('The coach is typing')).toBeOnTheScreen();

  stream.sendEvent({ result: { text: 'Stay down.', hasInjuryNotice: false } });
  stream.end();
  await screen.findByText('Stay down.');
  expect(screen.queryByLabelText('The coach is typing')).toBeNull();
});

test('a chunk renders only the last message', async () => {
  await openStoredThread();
  const stream = interceptWithStream();
  await askCoach('And then?');
  stream.sendEvent({ message: 'Stay' });
  await screen.findByText('Stay');
  parseCoachReply.mockClear();

  stream.sendEvent({ message: ' down' });
  await screen.findByText('Stay down');

  expect(new Set(parseCoachReply.mock.calls.map(([text]) => text))).toEqual(new Set(['Stay down']));
  stream.end();
});

test('a stream that ends without a result keeps the message unsent, and Retry sends it', async () => {
  await renderHome();

  await askAndCutReply(QUESTION);
  expect(screen.getByText('The reply was cut off.')).toBeOnTheScreen();
  await press('Retry');

  await findCompleteReply();
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('an unsent first message survives a restart', async () => {
  const app = await renderHome();
  await askAndCutReply(QUESTION);

  await app.restart();
  await press(/Not sent/);
  await press('Retry');

  expect(await screen.findByText(/Fake coach/)).toBeOnTheScreen();
});

describe('when the reply is stored but its response is lost', () => {
  async function askAndLoseResponse() {
    const app = await renderHome();
    interceptCoachSend(async ({ sendRequest }) => {
      await (await sendRequest()).text();
      throw new TypeError('Network request failed');
    });
    await askCoach(QUESTION);
    await screen.findByRole('button', { name: 'Retry' });
    testFetch.reset();
    return app;
  }

  test('Retry is not charged again', async () => {
    const { account } = await askAndLoseResponse();

    await press('Retry');
    await findCompleteReply();

    expect(await readDocument(`aiUsage/${account.userId}`)).toMatchObject({ count: 1 });
  });

  test('the stored reply replaces the unsent message after a restart', async () => {
    const app = await askAndLoseResponse();

    await app.restart();
    await press(/Not sent/);
    await findCompleteReply();

    expect(screen.queryByText('Not sent', { includeHiddenElements: true })).toBeNull();
  });
});

test('an injury question shows the notice when its reply is cut off, and once after Retry', async () => {
  await renderHome();

  await askAndCutReply(INJURY_QUESTION);
  expect(screen.getByText(INJURY_NOTICES.en)).toBeOnTheScreen();

  await press('Retry');
  await findCompleteReply();
  expect(screen.getAllByText(INJURY_NOTICES.en)).toHaveLength(1);
});

test('an unsent first message can be deleted offline', async () => {
  const app = await renderHome();
  await askAndCutReply(QUESTION);
  await app.setOnline(false);

  await press('Delete');
  await screen.findByText('Delete this conversation?');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)));

  await screen.findByText('Conversation deleted');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('a recommended drill opens from its card', async () => {
  await openStoredThread();

  await press(/Long game · Club/);

  expect(await screen.findByRole('button', { name: /Practise/ })).toBeOnTheScreen();
});

test('a reply is copied without its markup', async () => {
  await openStoredThread();

  await press('Copy the reply');

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('2. Pause at the end'));
});

test('a reply can be reported', async () => {
  const { userId } = await openStoredThread();

  await press('Report a problem');
  await press('It’s wrong or misleading');
  await screen.findByText('Thanks. Your report has been sent.');

  expect(await readRows('aiReports', userId)).toMatchObject([
    { kind: 'reply', reason: 'wrong', text: expect.stringContaining('Fake coach') },
  ]);
});

test('reaching the start of the history loads the earlier page', async () => {
  const questions = Array.from({ length: 20 }, (_, index) => `Pot number ${index + 1}`);
  await openStoredThread(questions);
  const getList = () => screen.UNSAFE_getByType(FlashList);

  await act(async () => getList().props.onStartReached());

  await waitFor(() => {
    const items = getList().props.data.filter(({ type }) => type === 'user');
    expect(items.map(({ text }) => text)).toEqual(questions);
  });
});

test('deleting a conversation removes it and its messages', async () => {
  const { userId } = await openStoredThread();

  await press('Delete conversation');
  await press('Delete');

  expect(await screen.findByText('Your conversations will be kept here.')).toBeOnTheScreen();
  await waitFor(async () => expect(await readRows('coachMessages', userId)).toEqual([]));
});
