import { MAX_SESSION_DRILLS, MAX_SESSION_MINUTES } from './sessionSchema.js';
import { appendFormResult, areSessionValuesEqual } from './sessionValues.js';

const MINUTE_MS = 60_000;
// A longer gap between two actions is an interruption, and is not counted as practice.
const MAX_ACTIVITY_GAP_MS = 30 * MINUTE_MS;

/** Returns an unsaved session. `id` becomes the record's id, so that saving is idempotent. */
export function createSessionDraft({ id, plannedSessionId, values, nowMs }) {
  return {
    id,
    plannedSessionId,
    values,
    initialValues: values,
    /** The index in `values.results` that is being scored, or null while the form is shown. */
    scoringIndex: values.results.length > 0 ? 0 : null,
    elapsedMs: 0,
    lastActivityMs: nowMs,
    /** While `values.minutes` equals this, it has not been typed and follows the timer. */
    suggestedMinutes: values.minutes,
  };
}

export function isDraftEmpty(draft) {
  return areSessionValuesEqual(draft.values, draft.initialValues);
}

/** Whether opening the logger with these route parameters refers to the session in `draft`. */
export function isDraftRequested(draft, { draftId, plannedSessionId, drillId }, today) {
  if (draftId) {
    return draft.id === draftId;
  }
  if (plannedSessionId || draft.plannedSessionId) {
    return draft.plannedSessionId === plannedSessionId;
  }
  const { date, results } = draft.values;
  return date === today && (!drillId || results.some((result) => result.drillId === drillId));
}

/** Returns the time spent scoring. The timer is paused while the form is shown. */
export function getDraftElapsedMs({ scoringIndex, elapsedMs, lastActivityMs }, nowMs) {
  const gapMs = nowMs - lastActivityMs;
  const shouldCountGap = scoringIndex !== null && gapMs > 0 && gapMs <= MAX_ACTIVITY_GAP_MS;
  return elapsedMs + (shouldCountGap ? gapMs : 0);
}

export function recordDraftActivity(draft, nowMs) {
  return { ...draft, elapsedMs: getDraftElapsedMs(draft, nowMs), lastActivityMs: nowMs };
}

/** Restarts the timer from `nowMs`, without the time for which the logger was closed. */
export function resumeDraft(draft, nowMs) {
  return { ...draft, lastActivityMs: nowMs };
}

/** Starts scoring `drill`, and appends it unless the draft has it. A full draft is unchanged. */
export function startScoringDrill(draft, drill) {
  const { results } = draft.values;
  const index = results.findIndex((result) => result.drillId === drill.id);
  if (index >= 0) {
    return { ...draft, scoringIndex: index };
  }
  return results.length < MAX_SESSION_DRILLS
    ? { ...draft, values: appendFormResult(draft.values, drill), scoringIndex: results.length }
    : draft;
}

export function hasRecordedShots(draft) {
  return draft.values.results.some((result) => result.shots.length > 0);
}

/** Switches to the form. The elapsed time becomes `minutes` if shots were tapped. */
export function finishScoring(draft) {
  if (!hasRecordedShots(draft) || draft.values.minutes !== draft.suggestedMinutes) {
    return { ...draft, scoringIndex: null };
  }
  const elapsedMinutes = Math.round(draft.elapsedMs / MINUTE_MS);
  const minutes = String(Math.min(MAX_SESSION_MINUTES, Math.max(1, elapsedMinutes)));
  return {
    ...draft,
    scoringIndex: null,
    values: { ...draft.values, minutes },
    suggestedMinutes: minutes,
  };
}
