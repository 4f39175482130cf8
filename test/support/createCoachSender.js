import { readDocument, readRows } from '../../dev/emulatorAdmin.js';

import { createCoachRequest } from './createCoachRequest.js';
import { createTestAccount } from './createTestAccount.js';
import { createTestFunctions } from './createTestFunctions.js';

export async function* streamShortReply() {
  yield 'Stay ';
  yield 'down.';
}

/**
 * A new account and the real coachSend, in this process. `streamCoachReply` is a Jest mock, and
 * `clock.nowMs` is the server's time: at first, noon on 15 July 2026 in Warsaw.
 */
export async function createCoachSender(accountOptions) {
  const account = await createTestAccount(accountOptions);
  const streamCoachReply = jest.fn(streamShortReply);
  const clock = { nowMs: Date.parse('2026-07-15T12:00+02:00') };
  const callFunction = createTestFunctions({
    model: { streamCoachReply },
    getNowMs: () => clock.nowMs,
  });
  const chunks = [];
  const onChunk = (chunk) => chunks.push(chunk);
  return {
    ...account,
    streamCoachReply,
    clock,
    chunks,
    send: (fields) =>
      callFunction('coachSend', { account, data: createCoachRequest(fields), onChunk }),
    readCount: async () => (await readDocument(`aiUsage/${account.userId}`))?.count ?? 0,
    readThreads: () => readRows('coachThreads', account.userId),
    readMessages: async () =>
      (await readRows('coachMessages', account.userId)).sort(
        (first, second) => first.createdAt - second.createdAt,
      ),
  };
}
