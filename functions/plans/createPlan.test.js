import {
  addCalendarDays,
  CATEGORIES,
  DRILL_CATALOG,
  findCatalogDrill,
  getPlanEndDate,
  LEVELS,
  sumPlannedMinutes,
  swapSessionDrills,
} from '@baulkline/domain';
import * as fc from 'fast-check';

import { chooseFakePlanDrills } from '../../test/fakes/chooseFakePlanDrills.js';

import { createPlan } from './createPlan.js';

const TODAY = '2026-10-10';
const model = { choosePlanDrills: chooseFakePlanDrills };

function createTestPlan({ level = 'club', weeklyHours = 4, drillStatistics, ...fields }) {
  const request = { lengthDays: 28, sessionsPerWeek: 3, focus: ['potting'], language: 'en' };
  return createPlan(model, {
    profile: { level, weeklyHours },
    request: { ...request, ...fields },
    drillStatistics,
    today: TODAY,
  });
}

const listDrills = (sessions) => sessions.flatMap(({ drills }) => drills);
const listDrillIds = (sessions) => listDrills(sessions).map(({ catalogId }) => catalogId);
const listWeek = (sessions, firstDay) =>
  sessions.filter(({ dayIndex }) => dayIndex >= firstDay && dayIndex < firstDay + 7);
const listDayIndexes = (count) => Array.from({ length: count }, (_, index) => index + 1);

function getShare(drills, categories) {
  const matchingDrills = drills.filter(({ category }) => categories.includes(category));
  return sumPlannedMinutes(matchingDrills) / sumPlannedMinutes(drills);
}

function isValidSession({ minutes, drills }) {
  const isValidDrill = (drill) =>
    Number.isInteger(drill.minutes) &&
    drill.targetSuccesses >= 1 &&
    drill.targetSuccesses <= drill.targetAttempts &&
    drill.targetAttempts * findCatalogDrill(drill.catalogId).minutesPerAttempt <= drill.minutes;
  return (
    minutes <= 180 &&
    drills.length <= 6 &&
    sumPlannedMinutes(drills) === minutes &&
    new Set(drills.map(({ catalogId }) => catalogId)).size === drills.length &&
    drills.every(isValidDrill)
  );
}

describe('for any input', () => {
  const inputFields = {
    level: fc.constantFrom(...LEVELS),
    weeklyHours: fc.integer({ min: 1, max: 20 }),
    lengthDays: fc.integer({ min: 1, max: 30 }),
    sessionsPerWeek: fc.integer({ min: 1, max: 7 }),
    focus: fc.shuffledSubarray(CATEGORIES, { minLength: 1 }),
    targetDate: fc.option(
      fc.integer({ min: 0, max: 40 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
      { freq: 2 },
    ),
    drillStatistics: fc.dictionary(
      fc.constantFrom(...DRILL_CATALOG.map(({ id }) => id)),
      fc.record({ attempts: fc.constant(20), successes: fc.integer({ min: 0, max: 20 }) }),
      { maxKeys: 40, size: 'max' },
    ),
  };

  function assertForAll(checkPlan, overrides) {
    const property = fc.asyncProperty(fc.record({ ...inputFields, ...overrides }), async (input) =>
      checkPlan(await createTestPlan(input), input),
    );
    return fc.assert(property, { seed: 147, numRuns: 250 });
  }

  test('no 7 consecutive days exceed weeklyHours', () =>
    assertForAll(({ sessions, lengthDays }, { weeklyHours }) => {
      const totals = listDayIndexes(lengthDays).map((day) =>
        sumPlannedMinutes(listWeek(sessions, day)),
      );
      expect(Math.max(...totals)).toBeLessThanOrEqual(weeklyHours * 60);
    }));

  test('each full week has sessionsPerWeek sessions', () =>
    assertForAll(({ sessions, lengthDays }, { sessionsPerWeek }) => {
      const counts = listDayIndexes(lengthDays - 6).map((day) => listWeek(sessions, day).length);
      expect(counts.filter((count) => count !== sessionsPerWeek)).toEqual([]);
    }));

  test('the plan starts today and ends no later than targetDate', () =>
    assertForAll(({ startDate, lengthDays, sessions }, input) => {
      const endDates = [getPlanEndDate(TODAY, input.lengthDays), input.targetDate ?? '9999'];
      expect([startDate, getPlanEndDate(startDate, lengthDays)]).toEqual([
        TODAY,
        endDates.sort()[0],
      ]);
      expect(sessions.at(-1).dayIndex).toBeLessThanOrEqual(lengthDays);
    }));

  test('every session holds distinct drills whose attempts fit its minutes', () =>
    assertForAll(({ sessions }) => {
      expect(sessions.filter((session) => !isValidSession(session))).toEqual([]);
    }));

  test('at least 60% of each session goes to the focus', () =>
    assertForAll(({ sessions }, { focus }) => {
      const shares = sessions.map(({ drills }) => getShare(drills, focus));
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.6);
    }));

  test.each([
    ['beginner', ['potting', 'cueball']],
    ['advanced', ['safety', 'breakbuilding']],
  ])('with all five categories, over half of each %s session goes to %j', (level, categories) =>
    assertForAll(
      ({ sessions }) => {
        const shares = sessions.map(({ drills }) => getShare(drills, categories));
        expect(Math.min(...shares)).toBeGreaterThan(0.5);
      },
      { level: fc.constant(level), focus: fc.constant(CATEGORIES) },
    ),
  );

  test('a swap gives a valid session with the same minutes in each category', () =>
    assertForAll((plan) => {
      const listSlots = (drills) => drills.map(({ category, minutes }) => [category, minutes]);
      for (const session of [plan.sessions[0], plan.sessions.at(-1)]) {
        const drills = swapSessionDrills(plan, session) ?? session.drills;
        expect(isValidSession({ ...session, drills })).toBe(true);
        expect(listSlots(drills)).toEqual(listSlots(session.drills));
      }
    }));

  test('a player without results can swap any session', () =>
    assertForAll(
      (plan) => {
        expect(plan.sessions.filter((session) => !swapSessionDrills(plan, session))).toEqual([]);
      },
      { drillStatistics: fc.constant({}) },
    ));
});

test.each(LEVELS)(
  'every budget, frequency and category gives a %s valid sessions',
  async (level) => {
    const inputs = listDayIndexes(20).flatMap((weeklyHours) =>
      listDayIndexes(7).flatMap((sessionsPerWeek) =>
        CATEGORIES.map((category) => ({ weeklyHours, sessionsPerWeek, focus: [category] })),
      ),
    );
    const plans = await Promise.all(
      inputs.map((input) => createTestPlan({ ...input, level, targetDate: '2026-10-17' })),
    );

    expect(plans.filter(({ sessions }) => !sessions.every(isValidSession))).toEqual([]);
  },
);

test('a 1-day plan has one session, today', async () => {
  const { sessions } = await createTestPlan({ lengthDays: 1, sessionsPerWeek: 7, weeklyHours: 1 });

  expect(sessions).toMatchObject([{ dayIndex: 1, minutes: 8 }]);
});

test('every chosen category appears, even with one drill a session', async () => {
  const input = { focus: CATEGORIES, weeklyHours: 1, sessionsPerWeek: 7 };
  const { sessions } = await createTestPlan(input);

  expect(new Set(listDrills(sessions).map(({ category }) => category)).size).toBe(5);
});

test("time outside the focus goes to the level's categories", async () => {
  const { sessions } = await createTestPlan({ level: 'advanced', focus: ['longgame'] });

  expect(getShare(listDrills(sessions), ['longgame', 'safety', 'breakbuilding'])).toBe(1);
});

describe('targetDate', () => {
  const daily = { sessionsPerWeek: 7, weeklyHours: 7, focus: CATEGORIES };

  test('shortens the sessions of the last three days', async () => {
    const { sessions } = await createTestPlan({ ...daily, targetDate: '2026-10-14' });

    expect(sessions.map(({ minutes }) => minutes)).toEqual([60, 60, 36, 36, 36]);
  });

  test('brings no new drill in the last three days', async () => {
    const { sessions } = await createTestPlan({ ...daily, targetDate: '2026-10-14' });

    expect(listDrillIds(sessions.slice(0, 2))).toEqual(
      expect.arrayContaining(listDrillIds(sessions.slice(2))),
    );
  });

  test('of today gives one short session of practised drills', async () => {
    const drillStatistics = { 'open-reds': { attempts: 20, successes: 12 } };
    const input = { weeklyHours: 1, sessionsPerWeek: 4, targetDate: TODAY, drillStatistics };

    expect(await createTestPlan(input)).toMatchObject({
      lengthDays: 1,
      sessions: [{ minutes: 9, drills: [{ catalogId: 'open-reds' }] }],
    });
  });

  test('long after the end of the plan shortens no session', async () => {
    const { sessions } = await createTestPlan({ ...daily, targetDate: '2026-12-24' });

    expect(sessions.map(({ minutes }) => minutes)).toEqual(Array(28).fill(60));
  });

  test('in the past is refused', async () => {
    await expect(createTestPlan({ targetDate: '2026-10-09' })).rejects.toMatchObject({
      details: { reason: 'target-date-past' },
    });
  });
});

describe('recent results', () => {
  const createPlanAfter = (attempts, successes) =>
    createTestPlan({ drillStatistics: { 'black-off-the-spot': { attempts, successes } } });

  test('targets start at the recent rate and rise', async () => {
    const { sessions } = await createPlanAfter(40, 12);
    const rates = listDrills(sessions)
      .filter(({ catalogId }) => catalogId === 'black-off-the-spot')
      .map(({ targetSuccesses, targetAttempts }) => targetSuccesses / targetAttempts);

    expect(rates[0]).toBeCloseTo(0.3, 1);
    expect(rates.at(-1)).toBeGreaterThan(rates[0]);
    expect(rates).toEqual([...rates].sort());
  });

  test('a drill above 80% gives way to its harder drill', async () => {
    const drillIds = listDrillIds((await createPlanAfter(20, 17)).sessions);

    expect(drillIds).not.toContain('black-off-the-spot');
    expect(drillIds).toContain(findCatalogDrill('black-off-the-spot').harderDrillId);
  });

  test.each([
    [20, 16],
    [5, 5],
  ])('a drill with %i attempts and %i successes stays', async (attempts, successes) => {
    const { sessions } = await createPlanAfter(attempts, successes);

    expect(listDrillIds(sessions)).toContain('black-off-the-spot');
  });

  test('a player who has mastered every drill still gets valid sessions', async () => {
    const drillStatistics = Object.fromEntries(
      DRILL_CATALOG.map(({ id }) => [id, { attempts: 20, successes: 20 }]),
    );
    const { sessions } = await createTestPlan({ weeklyHours: 20, drillStatistics });

    expect(sessions.every(isValidSession)).toBe(true);
  });
});
