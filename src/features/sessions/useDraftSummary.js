import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSync } from '../../sync/SyncProvider.js';

/** The local value that holds the one unfinished session on this phone. */
export const SESSION_DRAFT_NAME = 'draft/session';

function selectDraftSummary({ values }) {
  const draft = values[SESSION_DRAFT_NAME];
  return (
    draft && { id: draft.id, plannedSessionId: draft.plannedSessionId, date: draft.values.date }
  );
}

/**
 * Returns `{ id, plannedSessionId, date }` of the stored draft, or undefined. It omits the scores,
 * so that a scoring tap does not render the tabs underneath the logger.
 */
export function useDraftSummary() {
  return useStore(useSync().store.state, useShallow(selectDraftSummary));
}
