import { buildCoachPrompt } from '../coach/buildCoachPrompt.js';
import { buildPepTalkPrompt } from '../mindset/buildPepTalkPrompt.js';
import { buildPlanPrompt } from '../plans/buildPlanPrompt.js';

import { createChatClient } from './createChatClient.js';

/**
 * The app's model interface, over the chat-completions protocol. Each method takes plain data,
 * which its prompt builder describes.
 */
export function createChatCompletionsModel(environment) {
  const client = createChatClient(environment);
  return {
    /** Yields the reply's text in chunks. */
    streamCoachReply: (request) => client.streamText(buildCoachPrompt(request)),
    /** Resolves to JSON text, which the caller validates. */
    choosePlanDrills: (request) => client.requestText(buildPlanPrompt(request)),
    /** Resolves to plain text. */
    writePepTalk: (request) => client.requestText(buildPepTalkPrompt(request)),
  };
}
