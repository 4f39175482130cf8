import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { FIREBASE_CONFIG } from '../../dev/stackConfig.js';
import { createStreamedResponse } from '../../test/support/createStreamedResponse.js';

import { createCallables } from './createCallables.js';

const app = initializeApp(FIREBASE_CONFIG, 'callables');

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(() => deleteApp(app));

/** Starts a streamed call whose response body the test writes. `outcome` is a result or a reason. */
function startCall() {
  const stream = createStreamedResponse();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(stream.response);
  const outcome = createCallables(getFunctions(app))
    .stream('coachSend', {}, { onChunk: () => {} })
    .catch((error) => error.details.reason);
  return { ...stream, outcome };
}

test('times out after 30 s of silence', async () => {
  const { outcome } = startCall();

  await jest.advanceTimersByTimeAsync(30_000);

  await expect(outcome).resolves.toBe('timeout');
});

test('restarts the timeout at each chunk', async () => {
  const { sendEvent, end, outcome } = startCall();

  for (const message of ['Stay', ' down']) {
    await jest.advanceTimersByTimeAsync(29_000);
    sendEvent({ message });
  }
  sendEvent({ result: { text: 'Stay down' } });
  end();

  await expect(outcome).resolves.toEqual({ text: 'Stay down' });
});

test.each([
  ['ends without a result', 'end'],
  ['fails after a chunk', 'fail'],
])('reports a stream that %s as interrupted', async (_, method) => {
  const { outcome, ...stream } = startCall();
  stream.sendEvent({ message: 'Stay' });
  await jest.advanceTimersByTimeAsync(1000);

  stream[method]();

  await expect(outcome).resolves.toBe('interrupted');
});
