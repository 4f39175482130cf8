import { warn as logWarning } from 'firebase-functions/logger';
import OpenAI from 'openai';

import { createHttpsError } from '../defineCallable.js';
import { requireSetting } from '../requireSetting.js';

const REQUEST_TIMEOUT_MS = 25_000;

/** Speaks the chat-completions protocol. Every failure has the reason "model-unavailable". */
export function createChatClient(environment) {
  async function* streamText({ messages, responseFormat }) {
    const client = new OpenAI({
      baseURL: requireSetting(environment, 'AI_BASE_URL'),
      apiKey: requireSetting(environment, 'AI_API_KEY'),
      timeout: REQUEST_TIMEOUT_MS,
      maxRetries: 0,
    });
    const model = requireSetting(environment, 'AI_MODEL');
    let finishReason = null;
    try {
      const request = { model, messages, response_format: responseFormat, stream: true };
      for await (const { choices } of await client.chat.completions.create(request)) {
        finishReason = choices[0]?.finish_reason ?? finishReason;
        if (choices[0]?.delta.content) {
          yield choices[0].delta.content;
        }
      }
    } catch (error) {
      // A provider's message can quote the prompt, so only its class and status are logged.
      logWarning('Model request failed', { name: error.constructor.name, status: error.status });
    }
    if (finishReason !== 'stop') {
      throw createHttpsError(
        'unavailable',
        'model-unavailable',
        `finish_reason is ${finishReason}`,
      );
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
