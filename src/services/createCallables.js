import { httpsCallable } from 'firebase/functions';

import { createFailure } from './failures.js';

const STREAM_SILENCE_TIMEOUT_MS = 30_000;

export function createCallables(functions) {
  return {
    async call(name, request, { timeoutMs = 30_000 } = {}) {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(request)).data;
    },

    /** Calls `onChunk` for each chunk and resolves to the result. */
    async stream(name, request, { onChunk, silenceTimeoutMs = STREAM_SILENCE_TIMEOUT_MS }) {
      // The SDK's stream() ignores its timeout option, so silence aborts the request instead.
      const controller = new AbortController();
      let timeoutId;
      function restartTimeout() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => controller.abort(), silenceTimeoutMs);
      }
      restartTimeout();
      try {
        const { signal } = controller;
        const { stream, data } = await httpsCallable(functions, name).stream(request, { signal });
        // A failure rejects both `stream` and `data`; the loop below reports it.
        data.catch(() => {});
        for await (const chunk of stream) {
          restartTimeout();
          onChunk(chunk);
        }
        // `data` is settled by now, unless the stream ended with no result: then it never settles.
        const response = await Promise.race([data, Promise.resolve(null)]);
        if (response === null) {
          throw createFailure('interrupted', `${name} stream ended without a result`);
        }
        return response;
      } catch (error) {
        throw controller.signal.aborted
          ? createFailure('timeout', `${name} was silent for ${silenceTimeoutMs} ms`, error)
          : error;
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
