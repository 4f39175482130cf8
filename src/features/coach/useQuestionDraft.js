import { useLocalValue } from '../../sync/useLocalValue.js';

export function getQuestionDraftName(threadId = 'new') {
  return `draft/coach/question/${threadId}`;
}

/** The text typed in a thread, or on the Coach tab without `threadId`. It survives a restart. */
export function useQuestionDraft(threadId) {
  const [text = '', setValue] = useLocalValue(getQuestionDraftName(threadId));
  return [text, (nextText) => setValue(nextText === '' ? undefined : nextText)];
}
