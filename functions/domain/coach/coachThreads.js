const MAX_TITLE_LENGTH = 60;

/** A question and its reply share `messageId`, so a retry derives the same two documents. */
export function getCoachMessageId(userId, messageId, role) {
  return `${userId}_${messageId}_${role}`;
}

/** Returns a thread's first question on one line, shortened at a word boundary when long. */
export function createThreadTitle(question) {
  const characters = [...question.trim().replace(/\s+/g, ' ')];
  if (characters.length <= MAX_TITLE_LENGTH) {
    return characters.join('');
  }
  const start = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return `${start.replace(/[,.;:]? \S*$/, '')}…`;
}
