import { swapSessionDrills } from './swapSessionDrills.js';

const createSession = (dayIndex, catalogId) => ({
  dayIndex,
  drills: [{ catalogId, category: 'potting', minutes: 10 }],
});

function swapLastSession({ optionIds, targetDate = null }) {
  const sessions = [createSession(1, 'rest-pots'), createSession(7, 'straight-blue')];
  const drillOptions = optionIds.map((catalogId) => ({
    catalogId,
    category: 'potting',
    startRate: 0.4,
    hasResults: false,
  }));
  const plan = { startDate: '2026-06-01', lengthDays: 7, targetDate, sessions, drillOptions };
  return swapSessionDrills(plan, sessions[1]);
}

const OPTION_IDS = ['straight-blue', 'open-reds', 'rest-pots'];

test('takes the next option, with targets for that day', () => {
  expect(swapLastSession({ optionIds: OPTION_IDS })).toEqual([
    {
      catalogId: 'open-reds',
      category: 'potting',
      minutes: 10,
      targetAttempts: 20,
      targetSuccesses: 10,
    },
  ]);
});

test('takes a drill that is already in the plan during the taper', () => {
  expect(swapLastSession({ optionIds: OPTION_IDS, targetDate: '2026-06-07' })).toMatchObject([
    { catalogId: 'rest-pots' },
  ]);
});

test('returns null without another option', () => {
  expect(swapLastSession({ optionIds: ['straight-blue'] })).toBeNull();
});
