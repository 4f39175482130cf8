import { warn as logWarning } from 'firebase-functions/logger';
import OpenAI from 'openai';

import { requireSetting } from '../requireSetting.js';

import { createModelFailure } from './createModelFailure.js';

// Below the app's 30 s, so that the app receives the server's failure first.
const SILENCE_TIMEOUT_MS = 25_000;
const TOTAL_TIMEOUT_MS = 90_000;

/**
 * Speaks the chat-completions protocol. A failed, refused, empty or incomplete reply rejects with
 * the reason "model-unavailable". Settings are read on use, because secrets are absent at deploy.
 */
export function createChatClient(environment, { silenceTimeoutMs = SILENCE_TIMEOUT_MS } = {}) {
  async function* streamText({ messages, responseFormat }) {
    const client = new OpenAI({
      baseURL: requireSetting(environment, 'AI_BASE_URL'),
      apiKey: requireSetting(environment, 'AI_API_KEY'),
      maxRetries: 0,
      // The library would log the text of a chunk that it cannot parse.
      logLevel: 'off',
    });
    const model = requireSetting(environment, 'AI_MODEL');
    const request = { model, messages, response_format: responseFormat, stream: true };

    // The library's timeout ends when the headers arrive, so it misses a stalled stream.
    const controller = new AbortController();
    const silenceTimer = setTimeout(() => controller.abort(), silenceTimeoutMs);
    const totalTimer = setTimeout(() => controller.abort(), TOTAL_TIMEOUT_MS);
    const outcome = { finishReason: null, hasText: false, isRefused: false };
    try {
      const stream = await client.chat.completions.create(request, { signal: controller.signal });
      for await (const { choices } of stream) {
        silenceTimer.refresh();
        const { delta, finish_reason: finishReason } = choices?.[0] ?? {};
        outcome.finishReason = finishReason ?? outcome.finishReason;
        outcome.isRefused ||= Boolean(delta?.refusal);
        if (delta?.content) {
          outcome.hasText ||= delta.content.trim() !== '';
          yield delta.content;
        }
      }
    } catch (error) {
      // A provider's message can quote the prompt, so only its class and status are kept.
      Object.assign(outcome, { errorName: error.constructor.name, status: error.status });
    } finally {
      clearTimeout(silenceTimer);
      clearTimeout(totalTimer);
    }

    if (outcome.finishReason !== 'stop' || outcome.isRefused || !outcome.hasText) {
      const details = { ...outcome, isTimedOut: controller.signal.aborted };
      logWarning('Model request failed', details);
      throw createModelFailure(`Model request failed: ${JSON.stringify(details)}`);
    }
  }

  return {
    streamText,
    async requestText(request) {
      let text = '';
      for await (const chunk of streamText(request)) {
        text += chunk;
      }
      return text;
    },
  };
}
