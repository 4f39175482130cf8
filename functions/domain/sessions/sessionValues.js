// Session values are the state of the session form: the input of `createSessionFormSchema`, and
// `breakBalls`, the break as tapped ball by ball.
import { calculateBreakPoints } from './breakSequence.js';
import { createFormResult } from './formResult.js';

const DEFAULT_MINUTES = 60;
const DEFAULT_CONFIDENCE = 5;

export function createSessionValues({ date, minutes = DEFAULT_MINUTES, drills = [] }) {
  return {
    date,
    minutes: String(minutes),
    results: drills.map(createFormResult),
    highestBreak: '',
    breakBalls: [],
    confidence: DEFAULT_CONFIDENCE,
    notes: '',
  };
}

/** Returns the values that edit a logged session. */
export function toSessionValues({ date, minutes, results, highestBreak, confidence, notes }) {
  return {
    date,
    minutes: String(minutes),
    results: results.map((result) => ({
      ...result,
      attempts: String(result.attempts),
      successes: String(result.successes),
      shots: [],
    })),
    highestBreak: String(highestBreak ?? ''),
    breakBalls: [],
    confidence,
    notes,
  };
}

export function areSessionValuesEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** `breakBalls` takes precedence without erasing the typed text, which returns after an undo. */
export function getHighestBreakText({ highestBreak, breakBalls }) {
  return breakBalls.length > 0 ? String(calculateBreakPoints(breakBalls)) : highestBreak;
}

export function appendFormResult(values, drill) {
  return { ...values, results: [...values.results, createFormResult(drill)] };
}

export function updateFormResult(values, index, update) {
  const results = [...values.results];
  results[index] = update(results[index]);
  return { ...values, results };
}
