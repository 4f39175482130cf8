import { randomUUID } from 'node:crypto';

/** Returns a valid coachSend request for a new thread. `context` overrides single fields. */
export function createCoachRequest({ context, ...fields } = {}) {
  return {
    threadId: randomUUID(),
    messageId: randomUUID(),
    text: 'Why do I miss long pots?',
    context: {
      topic: 'technique',
      language: 'en',
      timeZone: 'Europe/Warsaw',
      level: 'club',
      recentStats: null,
      activePlanSummary: null,
      ...context,
    },
    ...fields,
  };
}
