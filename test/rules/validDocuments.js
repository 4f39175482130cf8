import { createProfile } from '@baulkline/domain';
import { serverTimestamp, Timestamp } from 'firebase/firestore/lite';

import { toDocuments } from '../../src/services/firestoreDocuments.js';

export const LISTING = {
  name: 'Rules Open',
  country: 'UK',
  city: 'Sheffield',
  venue: 'Example Club',
  // In the past, so that other tests' searches never show it.
  startDate: '2020-11-14',
  endDate: '2020-11-15',
  format: 'Best of 5',
  level: 'open',
  entryFeeText: '£20',
  infoUrl: 'https://example.org/open',
  status: 'published',
};
export const PLANNED_DRILL = {
  catalogId: 'stun',
  category: 'cueball',
  minutes: 15,
  targetAttempts: 20,
  targetSuccesses: 12,
};
export const RESULT = {
  drillId: 'stun',
  name: 'Stun',
  category: 'cueball',
  attempts: 20,
  successes: 13,
};

const PROFILE = {
  displayName: 'Player',
  level: 'club',
  city: 'Łódź',
  country: 'PL',
  weeklyHours: 4,
};

export const SYNCED_FIELDS = {
  plans: {
    title: 'Plan',
    lengthDays: 30,
    startDate: '2026-10-10',
    targetDate: null,
    sessionsPerWeek: 3,
    focus: ['potting'],
    status: 'active',
  },
  plannedSessions: {
    planId: 'plan',
    dayIndex: 1,
    title: 'Session',
    minutes: 45,
    status: 'pending',
    loggedSessionId: null,
    drills: [PLANNED_DRILL],
  },
  drills: {
    name: 'Drill',
    description: '',
    category: 'potting',
    targetAttempts: 10,
    catalogId: null,
    balls: 'white 737 889;red 2000 889',
  },
  loggedSessions: {
    date: '2026-06-12',
    minutes: 60,
    highestBreak: 147,
    confidence: 7,
    notes: '',
    plannedSessionId: null,
    results: [],
  },
  savedTournaments: {
    tournamentId: 'row',
    reminder: true,
    calendarEventId: null,
    tournament: LISTING,
  },
  tournamentPreparations: {
    tournamentId: 'row',
    checkedItems: ['cue'],
    customItems: ['Spare tip'],
    pepTalk: null,
  },
  checkIns: {
    date: '2026-06-12',
    score: 7,
    mood: 'calm',
    note: '',
    context: 'daily',
    tournamentId: null,
  },
  breathingRuns: { pattern: 'box', seconds: 64 },
};

/** Returns the documents of a synced record with the id `<userId>_row`, with `fields` replaced. */
export function createSyncedDocuments(collection, userId, { updatedAt = 1000, ...fields } = {}) {
  const record =
    collection === 'profiles'
      ? createProfile(userId, PROFILE)
      : { id: `${userId}_row`, ...SYNCED_FIELDS[collection] };
  return toDocuments(userId, collection, {
    ...record,
    createdAt: 1000,
    updatedAt,
    isDeleted: false,
    ...fields,
  });
}

const UNSYNCED_FIELDS = {
  tournaments: (editorId) => ({
    ...LISTING,
    status: 'draft',
    editorId,
    updatedAt: serverTimestamp(),
  }),
  coachThreads: (userId) => ({ userId, title: 'Long pots', topic: 'technique' }),
  coachMessages: (userId) => ({ userId, threadId: 'thread', role: 'user', text: 'Hello' }),
  aiUsage: (userId) => ({ userId, day: '2026-06-12', count: 0, resetsAt: Timestamp.now() }),
  aiReports: (userId) => ({
    userId,
    kind: 'reply',
    reason: 'wrong',
    text: 'Reply',
    createdAt: serverTimestamp(),
  }),
  signInCodes: (userId) => ({ userId }),
  signInLimits: (userId) => ({ userId }),
  deletedAccounts: (userId) => ({ userId }),
};

/**
 * Returns the valid commit that writes one document of `collection` for `userId`. That document
 * comes first. `updatedAt` sets the version of a synced one.
 */
export function createValidDocuments(collection, userId, updatedAt) {
  if (collection === 'sessionDrills') {
    return createSyncedDocuments('loggedSessions', userId, {
      updatedAt,
      results: [RESULT],
    }).reverse();
  }
  return UNSYNCED_FIELDS[collection]
    ? [{ path: `${collection}/${userId}`, data: UNSYNCED_FIELDS[collection](userId) }]
    : createSyncedDocuments(collection, userId, { updatedAt });
}
