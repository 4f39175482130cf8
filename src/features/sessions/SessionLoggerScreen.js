import { DraftConflict } from './DraftConflict.js';
import { DraftLogger } from './DraftLogger.js';
import { useOpenedDraft } from './useOpenedDraft.js';

/** `route.params` is `{ plannedSessionId }`, `{ drillId }`, `{ draftId }`, or none for free practice. */
export function SessionLoggerScreen({ route }) {
  const params = route.params ?? {};
  const { openedDraft, storedDraft, openStoredDraft, openNewDraft } = useOpenedDraft(params);
  return openedDraft ? (
    <DraftLogger initialDraft={openedDraft} />
  ) : (
    <DraftConflict
      draft={storedDraft}
      isAddingDrill={Boolean(params.drillId)}
      onResume={openStoredDraft}
      onReplace={openNewDraft}
    />
  );
}
