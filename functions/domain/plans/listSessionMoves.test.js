import * as fc from 'fast-check';

import { listSessionMoves } from './listSessionMoves.js';
import { getPlanDayDate } from './planDates.js';
import { createPlanSchedule, getPeakWeeklyMinutes } from './planSchedule.js';

const START_DATE = '2026-06-01';

/** Returns the moves of the last session before `todayIndex`, in a plan built for `plannedHours`. */
function listMoves({ todayIndex = 2, weeklyHours = 3, plannedHours = weeklyHours, ...fields }) {
  const settings = { startDate: START_DATE, lengthDays: 14, sessionsPerWeek: 3, ...fields };
  const sessions = createPlanSchedule(settings, plannedHours).map((session) => ({
    ...session,
    id: `day-${session.dayIndex}`,
    status: 'pending',
  }));
  const moves = listSessionMoves({
    plan: { ...settings, sessions },
    session: sessions.findLast(({ dayIndex }) => dayIndex < todayIndex),
    weeklyHours,
    today: getPlanDayDate(START_DATE, todayIndex),
  });
  return { sessions, moves };
}

test('with spare hours, every free day is offered and no other session moves', () => {
  const { moves } = listMoves({ plannedHours: 3, weeklyHours: 4 });

  expect(moves).toEqual(
    [2, 4, 6, 7, 9, 11, 13, 14].map((dayIndex) => ({
      dayIndex,
      changes: [{ id: 'day-1', dayIndex }],
    })),
  );
});

test('without spare hours, the later session that would exceed the cap is delayed', () => {
  expect(listMoves({}).moves[0].changes).toEqual([
    { id: 'day-1', dayIndex: 2 },
    { id: 'day-8', dayIndex: 9 },
  ]);
});

test('lowering weeklyHours after the plan is built leaves the same moves', () => {
  expect(listMoves({ plannedHours: 3, weeklyHours: 1 }).moves).toEqual(listMoves({}).moves);
});

test('a daily plan has no free day', () => {
  expect(listMoves({ sessionsPerWeek: 7 }).moves).toEqual([]);
});

test('a full session never moves into the last three days before targetDate', () => {
  const { moves } = listMoves({ plannedHours: 3, weeklyHours: 20, targetDate: '2026-06-14' });

  expect(moves.at(-1).dayIndex).toBe(11);
});

test('every move keeps the cap, with one session a day inside the plan', () => {
  const inputArbitrary = fc
    .record({
      lengthDays: fc.integer({ min: 2, max: 30 }),
      sessionsPerWeek: fc.integer({ min: 1, max: 6 }),
      weeklyHours: fc.integer({ min: 1, max: 20 }),
      todayIndex: fc.integer({ min: 2, max: 30 }),
    })
    .filter(({ todayIndex, lengthDays }) => todayIndex <= lengthDays);
  const property = fc.property(inputArbitrary, (input) => {
    const { sessions, moves } = listMoves(input);
    for (const { changes } of moves) {
      const movedSessions = sessions.map((session) => ({
        ...session,
        ...changes.find(({ id }) => id === session.id),
      }));
      const days = movedSessions.map(({ dayIndex }) => dayIndex);
      expect(getPeakWeeklyMinutes(movedSessions)).toBeLessThanOrEqual(input.weeklyHours * 60);
      expect(new Set(days).size).toBe(days.length);
      expect(Math.max(...days)).toBeLessThanOrEqual(input.lengthDays);
    }
  });

  fc.assert(property, { seed: 147, numRuns: 200 });
});
