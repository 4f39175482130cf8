import { randomUUID } from 'node:crypto';

/** Returns a result of the straight blue, unless `fields` name another drill. */
export function createResult(successes, attempts, fields) {
  const drill = { drillId: 'straight-blue', name: 'Straight blue', category: 'potting' };
  return { ...drill, successes, attempts, ...fields };
}

export function createSession(date, fields) {
  return {
    id: randomUUID(),
    date,
    minutes: 60,
    highestBreak: null,
    confidence: 5,
    notes: '',
    plannedSessionId: null,
    results: [],
    ...fields,
  };
}

export function createCheckIn(date, score) {
  const fields = { mood: 'calm', note: '', context: 'daily', tournamentId: null };
  return { id: randomUUID(), date, score, ...fields };
}
