import { recordShot, undoLastShot } from './formResult.js';
import {
  createSessionDraft,
  finishScoring,
  getDraftElapsedMs,
  isDraftEmpty,
  isDraftRequested,
  recordDraftActivity,
  resumeDraft,
  startScoringDrill,
} from './sessionDraft.js';
import { createSessionValues, updateFormResult } from './sessionValues.js';

const TODAY = '2026-07-15';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const STUN = { id: 'stun', name: 'Stun', category: 'cueball', targetAttempts: 10 };

function createDraft({ plannedSessionId = null, date = TODAY, drills = [STUN] } = {}) {
  const values = createSessionValues({ date, minutes: 45, drills });
  return createSessionDraft({ id: 'draft', plannedSessionId, values, nowMs: 0 });
}

function updateFirstResult(draft, update) {
  return { ...draft, values: updateFormResult(draft.values, 0, update) };
}

function scoreShotAt(draft, nowMs) {
  return updateFirstResult(recordDraftActivity(draft, nowMs), (result) => recordShot(result, true));
}

test('a draft with a shot is not empty', () => {
  expect(isDraftEmpty(scoreShotAt(createDraft(), MINUTE_MS))).toBe(false);
});

test('a draft is empty again after its only shot is undone', () => {
  const draft = updateFirstResult(scoreShotAt(createDraft(), MINUTE_MS), undoLastShot);

  expect(isDraftEmpty(draft)).toBe(true);
});

describe('elapsed time', () => {
  const draft = scoreShotAt(createDraft(), 10 * MINUTE_MS);

  test.each([
    ['runs between shots', 12 * MINUTE_MS, 12],
    ['excludes a night in the background', DAY_MS, 10],
    ['excludes a clock that was set back', 0, 10],
  ])('%s', (_title, nowMs, expectedMinutes) => {
    expect(getDraftElapsedMs(draft, nowMs)).toBe(expectedMinutes * MINUTE_MS);
  });

  test('excludes the time for which the logger was closed', () => {
    const resumedDraft = resumeDraft(draft, 25 * MINUTE_MS);

    expect(getDraftElapsedMs(resumedDraft, 27 * MINUTE_MS)).toBe(12 * MINUTE_MS);
  });

  test('is paused in the form', () => {
    expect(getDraftElapsedMs(finishScoring(draft), 15 * MINUTE_MS)).toBe(10 * MINUTE_MS);
  });
});

describe('minutes after finishScoring', () => {
  test.each([
    [5000, '1'],
    [18.7 * MINUTE_MS, '19'],
    [DAY_MS, '720'],
  ])('elapsedMs %d gives "%s"', (elapsedMs, expected) => {
    const draft = { ...scoreShotAt(createDraft(), 0), elapsedMs };

    expect(finishScoring(draft).values.minutes).toBe(expected);
  });

  test('stay as planned when no shot was tapped', () => {
    expect(finishScoring(recordDraftActivity(createDraft(), MINUTE_MS)).values.minutes).toBe('45');
  });

  test('stay as typed', () => {
    const draft = scoreShotAt(createDraft(), MINUTE_MS);

    const typedDraft = { ...draft, values: { ...draft.values, minutes: '90' } };

    expect(finishScoring(typedDraft).values.minutes).toBe('90');
  });
});

test.each([
  ['the same planned session', { plannedSessionId: 'a' }, { plannedSessionId: 'a' }, true],
  ['another planned session', { plannedSessionId: 'a' }, { plannedSessionId: 'b' }, false],
  ['free practice over a planned draft', { plannedSessionId: 'a' }, {}, false],
  ['a planned session over a free draft', {}, { plannedSessionId: 'a' }, false],
  ['free practice on the same day', {}, {}, true],
  ['free practice on a later day', { date: '2026-07-14' }, {}, false],
  ['an older draft by its id', { date: '2026-07-14' }, { draftId: 'draft' }, true],
  ['a drill that the draft has', {}, { drillId: 'stun' }, true],
  ['another drill', {}, { drillId: 'straight-blue' }, false],
])('isDraftRequested for %s', (_title, draftOptions, params, expected) => {
  expect(isDraftRequested(createDraft(draftOptions), params, TODAY)).toBe(expected);
});

test.each([
  ['appends a new drill', 2, 'new', { resultCount: 3, scoringIndex: 2 }],
  ['selects a drill that the draft has', 2, 'drill-1', { resultCount: 2, scoringIndex: 1 }],
  ['appends no drill to a full draft', 20, 'new', { resultCount: 20, scoringIndex: 0 }],
])('startScoringDrill %s', (_title, length, id, expected) => {
  const drills = Array.from({ length }, (_, index) => ({ ...STUN, id: `drill-${index}` }));

  const { values, scoringIndex } = startScoringDrill(createDraft({ drills }), { ...STUN, id });

  expect({ resultCount: values.results.length, scoringIndex }).toEqual(expected);
});
