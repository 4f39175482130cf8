import { Timestamp } from 'firebase/firestore/lite';

import { writeDocuments } from '../../dev/emulatorAdmin.js';

import { commitDocuments, connectAs, createUserId, getOutcome } from './rulesClient.js';
import {
  createSyncedDocuments,
  createValidDocuments,
  LISTING,
  PLANNED_DRILL,
} from './validDocuments.js';

const createText = (length) => 'x'.repeat(length);

/** Values that the rules refuse, by collection and field. */
const INVALID_VALUES = {
  profiles: {
    displayName: ['', createText(81)],
    level: ['professional'],
    city: ['A', createText(61)],
    country: ['DE'],
    weeklyHours: [0, 21, 1.5, '4'],
    areRemindersEnabled: ['yes'],
    isEditor: [true],
    isPremium: [true],
    activePlanId: [7],
    aiConsentAt: [true],
    pushToken: [7],
    isDeleted: [true],
  },
  plans: {
    title: ['', createText(81)],
    lengthDays: [0, 31],
    startDate: ['10/10/2026', '2026-13-01'],
    targetDate: ['soon'],
    sessionsPerWeek: [0, 8],
    focus: [[], ['golf'], 'potting'],
    status: ['paused'],
  },
  plannedSessions: {
    planId: [null],
    dayIndex: [0, 31],
    title: [''],
    minutes: [0, 181],
    status: ['missed'],
    loggedSessionId: [7],
    drills: [
      [],
      Array(7).fill(PLANNED_DRILL),
      [{ ...PLANNED_DRILL, targetSuccesses: 21 }],
      [...Array(5).fill(PLANNED_DRILL), { ...PLANNED_DRILL, category: 'golf' }],
    ],
  },
  drills: {
    name: ['', createText(81)],
    description: [createText(1001)],
    category: ['golf'],
    targetAttempts: [0, 1001],
    catalogId: [7],
    balls: ['orange 1 1', Array(23).fill('red 1 1').join(';')],
  },
  loggedSessions: {
    date: ['12 June'],
    minutes: [0, 721],
    highestBreak: [-1, 148, 1.5],
    confidence: [0, 11],
    notes: [createText(2001), null],
    plannedSessionId: [7],
    drillCount: [21],
    userId: ['someone'],
    updatedAt: ['today'],
    syncedAt: [Timestamp.fromMillis(1000)],
    isDeleted: [true],
  },
  sessionDrills: {
    attempts: [-1, 1001],
    successes: [-1, 21],
    name: ['', createText(81)],
    category: ['golf'],
    position: [1],
    loggedSessionId: ['another'],
    updatedAt: [Timestamp.fromMillis(5)],
  },
  savedTournaments: {
    tournamentId: ['another'],
    reminder: ['yes'],
    calendarEventId: [7],
    previousDates: [{ startDate: '2020-11-14' }],
    tournament: [
      { ...LISTING, infoUrl: 'javascript:void(0)' },
      { ...LISTING, extra: 1 },
    ],
  },
  tournamentPreparations: {
    checkedItems: [Array(61).fill('a'), 'cue'],
    customItems: [Array(21).fill('a'), [createText(1601)], [{ text: 'a' }]],
    pepTalk: [createText(4001)],
  },
  checkIns: {
    score: [0, 11],
    mood: ['angry'],
    note: [createText(1001)],
    context: ['weekly'],
    date: [''],
  },
  breathingRuns: { pattern: [478, 'square'], seconds: [0, 609] },
  tournaments: {
    name: ['', createText(81)],
    country: ['DE'],
    city: ['A'],
    endDate: ['2020-11-13'],
    level: ['professional'],
    infoUrl: ['javascript:void(0)', 'ftp://example.org', 'https://example.org/a b'],
    status: ['cancelled'],
    editorId: [null, 'someone'],
  },
  aiReports: { kind: ['drill'], reason: ['spam'], text: ['', createText(8001)] },
};

/** Returns the outcomes of creating a document changed by `changeData`, then its valid twin. */
async function createChangedThenValid(name, changeData) {
  const userId = createUserId();
  if (name === 'tournaments') {
    await writeDocuments(createSyncedDocuments('profiles', userId, { isEditor: true }));
  }
  const firestore = connectAs(userId);
  const [document, ...others] = createValidDocuments(name, userId);
  const changed = { path: document.path, data: changeData(document.data) };
  return [
    await getOutcome(commitDocuments(firestore, [changed, ...others])),
    await getOutcome(commitDocuments(firestore, [document, ...others])),
  ];
}

describe.each(Object.keys(INVALID_VALUES))('%s', (name) => {
  const cases = Object.entries({ ...INVALID_VALUES[name], unknownField: [1] }).flatMap(
    ([field, values]) =>
      values.map((value) => ({ field, value, shortValue: JSON.stringify(value).slice(0, 30) })),
  );

  test.each(cases)('refuses $field of $shortValue', async ({ field, value }) => {
    const outcomes = await createChangedThenValid(name, (data) => ({ ...data, [field]: value }));

    expect(outcomes).toEqual(['refused', 'accepted']);
  });

  test('requires every field', async () => {
    const fields = Object.keys(createValidDocuments(name, 'user')[0].data);
    const removeField =
      (field) =>
      ({ [field]: removed, ...rest }) =>
        rest;

    const outcomes = await Promise.all(
      fields.map((field) => createChangedThenValid(name, removeField(field))),
    );

    expect(outcomes).toEqual(fields.map(() => ['refused', 'accepted']));
  });
});
