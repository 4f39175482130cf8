import { useIsFocused } from '@react-navigation/native';

import { ScreenBackground } from '../../components/ScreenBackground.js';

import { DraftConflict } from './DraftConflict.js';
import { DraftLogger } from './DraftLogger.js';
import { useOpenedDraft } from './useOpenedDraft.js';

function SessionLogger({ params }) {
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

/** `route.params` is `{ plannedSessionId }`, `{ drillId }`, `{ draftId }`, or none for free practice. */
export function SessionLoggerScreen({ route }) {
  // A reminder can push screens on top, and they can lead to a second logger. Unmounting this one
  // keeps its stale copy of the draft from overwriting the stored one.
  return useIsFocused() ? <SessionLogger params={route.params ?? {}} /> : <ScreenBackground />;
}
