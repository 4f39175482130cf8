import { httpsCallable } from 'firebase/functions';

import { createFailure, getFailureReason } from './failures.js';

const STREAM_SILENCE_TIMEOUT_MS = 30_000;

async function readStream(callable, request, { signal, onChunk }) {
  const { stream, data } = await callable.stream(request, { signal });
  // A failure rejects both `stream` and `data`; the loop below reports it.
  data.catch(() => {});
  let hasChunks = false;
  try {
    for await (const chunk of stream) {
      hasChunks = true;
      onChunk(chunk);
    }
  } catch (error) {
    const isDropped = hasChunks && getFailureReason(error) === 'offline';
    throw isDropped ? createFailure('interrupted', 'Stream failed after a chunk', error) : error;
  }
  // `data` is settled by now, unless the stream ended with no result: then it never settles.
  const response = await Promise.race([data, Promise.resolve(null)]);
  if (response === null) {
    throw createFailure('interrupted', 'Stream ended without a result');
  }
  return response;
}

export function createCallables(functions) {
  return {
    async call(name, request, { timeoutMs = 30_000 } = {}) {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(request)).data;
    },

    /** Calls `onChunk` for each chunk and resolves to the result. */
    stream(name, request, { onChunk, silenceTimeoutMs = STREAM_SILENCE_TIMEOUT_MS }) {
      // The SDK's stream() ignores its timeout option, and its signal does not cover the refresh
      // of the ID token, so the timer itself rejects.
      const controller = new AbortController();
      let timeoutId;
      return new Promise((resolve, reject) => {
        function restartTimeout() {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(() => {
            reject(createFailure('timeout', `${name} was silent for ${silenceTimeoutMs} ms`));
            controller.abort();
          }, silenceTimeoutMs);
        }
        function handleChunk(chunk) {
          restartTimeout();
          onChunk(chunk);
        }
        restartTimeout();
        const options = { signal: controller.signal, onChunk: handleChunk };
        readStream(httpsCallable(functions, name), request, options).then(resolve, reject);
      }).finally(() => clearTimeout(timeoutId));
    },
  };
}
