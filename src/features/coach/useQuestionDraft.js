import { useLocalValue } from '../../sync/useLocalValue.js';

export function getQuestionDraftName(threadId = 'new') {
  return `draft/coach/question/${threadId}`;
}

/** The text typed in a thread, or on the Coach tab without `threadId`. It survives a restart. */
export function useQuestionDraft(threadId) {
  const [draft = '', setValue] = useLocalValue(getQuestionDraftName(threadId));
  return {
    draft,
    setDraft: (text) => setValue(text === '' ? undefined : text),
    // Storing consent can take a while, and text typed in that time has not been sent.
    clearSentDraft: () => setValue((text) => (text === draft ? undefined : text)),
  };
}
