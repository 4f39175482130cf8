import {
  createSessionDraft,
  createSessionValues,
  isDraftRequested,
  resumeDraft,
  startScoringDrill,
} from '@baulkline/domain';
import { useState } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { createId } from '../../services/createId.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';
import { useGetDrill } from '../drills/useDrills.js';

import { SESSION_DRAFT_NAME } from './useDraftSummary.js';

function listPlannedDrills(plannedSession, getDrill) {
  return plannedSession.drills.flatMap(({ catalogId, targetAttempts, targetSuccesses }) => {
    const drill = getDrill(catalogId);
    return drill ? [{ ...drill, targetAttempts, targetSuccesses }] : [];
  });
}

/**
 * Returns the draft to open for the logger's route `params`. `openedDraft` is null while
 * `storedDraft` belongs to another session, until `openStoredDraft` or `openNewDraft` is called.
 */
export function useOpenedDraft(params) {
  const { store } = useSync();
  const today = useToday();
  const getDrill = useGetDrill();
  const plannedSession = useRecord('plannedSessions', params.plannedSessionId);
  const requestedDrill = params.drillId ? getDrill(params.drillId) : null;
  // Read once: a subscription would render the whole logger a second time on every tap.
  const [storedDraft] = useState(() => store.getValue(SESSION_DRAFT_NAME));

  function createNewDraft() {
    const drills = plannedSession
      ? listPlannedDrills(plannedSession, getDrill)
      : [requestedDrill].filter(Boolean);
    return createSessionDraft({
      id: createId(),
      plannedSessionId: plannedSession?.id ?? null,
      values: createSessionValues({ date: today, minutes: plannedSession?.minutes, drills }),
      nowMs: Date.now(),
    });
  }

  function resumeStoredDraft() {
    const draft = resumeDraft(storedDraft, Date.now());
    return requestedDrill ? startScoringDrill(draft, requestedDrill) : draft;
  }

  const [openedDraft, setOpenedDraft] = useState(() => {
    if (!storedDraft) {
      return createNewDraft();
    }
    return isDraftRequested(storedDraft, params, today) ? resumeStoredDraft() : null;
  });

  return {
    openedDraft,
    storedDraft,
    openStoredDraft: () => setOpenedDraft(resumeStoredDraft()),
    openNewDraft: () => setOpenedDraft(createNewDraft()),
  };
}
