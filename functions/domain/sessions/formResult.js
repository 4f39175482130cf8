// A form result is one drill in the logger. `attempts` and `successes` are text, so that invalid
// input stays as typed. `shots` holds the outcomes tapped since the counts were last typed.
import { MAX_DRILL_ATTEMPTS, parseResultCounts } from './sessionSchema.js';

export function createFormResult({ id, name, category, targetAttempts, targetSuccesses = null }) {
  return {
    drillId: id,
    name,
    category,
    targetAttempts,
    targetSuccesses,
    attempts: '0',
    successes: '0',
    shots: [],
  };
}

function addToCounts(result, isSuccess, delta) {
  return {
    attempts: String(Number(result.attempts) + delta),
    successes: String(Number(result.successes) + (isSuccess ? delta : 0)),
  };
}

export function canRecordShot(result) {
  const counts = parseResultCounts(result);
  return counts !== null && counts.attempts < MAX_DRILL_ATTEMPTS;
}

export function recordShot(result, isSuccess) {
  return canRecordShot(result)
    ? { ...result, ...addToCounts(result, isSuccess, 1), shots: [...result.shots, isSuccess] }
    : result;
}

export function undoLastShot(result) {
  const { shots } = result;
  return shots.length > 0
    ? { ...result, ...addToCounts(result, shots.at(-1), -1), shots: shots.slice(0, -1) }
    : result;
}

/** Sets `field` ("attempts" or "successes"). `shots` is cleared, since it may no longer add up. */
export function setResultCount(result, field, text) {
  return { ...result, [field]: text, shots: [] };
}

/** Attempts beyond `targetAttempts` meet the target only at the target's rate or better. */
export function isDrillTargetMet({ targetAttempts, targetSuccesses }, { attempts, successes }) {
  return targetSuccesses === null
    ? attempts >= targetAttempts
    : successes * targetAttempts >= targetSuccesses * Math.max(targetAttempts, attempts);
}

/** Returns one boolean an attempt of a valid result. Typed counts have no order, and come first. */
export function listShotOutcomes({ attempts, successes, shots }) {
  const typedSuccessCount = Number(successes) - shots.filter(Boolean).length;
  const typedOutcomes = Array.from(
    { length: Number(attempts) - shots.length },
    (_, index) => index < typedSuccessCount,
  );
  return [...typedOutcomes, ...shots];
}
