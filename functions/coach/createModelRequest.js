import { splitInjuryNotice } from '@baulkline/domain';

const EMAIL_ADDRESS = /[^\s@]{1,64}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

function redactEmailAddresses(text) {
  return text.replace(EMAIL_ADDRESS, '[e-mail address]');
}

/**
 * Returns everything that the model receives: `messages` as `{ role, text }` in time order, ending
 * with the new question, and `context` without `timeZone`. `history` holds stored messages.
 */
export function createModelRequest({ text, context }, history) {
  const { topic, language, level, recentStats, activePlanSummary } = context;
  return {
    context: {
      topic,
      language,
      level,
      recentStats,
      activePlanSummary: activePlanSummary && redactEmailAddresses(activePlanSummary),
    },
    // Earlier injury notices are left out, so that the model does not imitate them.
    messages: [...history, { role: 'user', text }].map((message) => ({
      role: message.role,
      text: redactEmailAddresses(splitInjuryNotice(message).body),
    })),
  };
}
