import {
  listStarterQuestions,
  summarizePlanForCoach,
  summarizeRecentStats,
} from './coachContext.js';

const TODAY = '2026-07-15';

function createSession(fields) {
  return { date: TODAY, minutes: 60, highestBreak: null, confidence: 7, results: [], ...fields };
}

const createResult = (category, successes) => ({ category, attempts: 10, successes });

test('summarizeRecentStats is null when every session is over 30 days old', () => {
  expect(summarizeRecentStats([createSession({ date: '2026-06-15' })], TODAY)).toBeNull();
});

test.each([
  [
    'the weakest category',
    { results: [createResult('potting', 7), createResult('safety', 3)] },
    [{ kind: 'weakestCategory', topic: 'tactics', category: 'safety', successRate: 30 }],
  ],
  ['the next break milestone', { highestBreak: 30 }, [{ kind: 'nextBreak', targetBreak: 50 }]],
  ['low confidence', { confidence: 4 }, [{ kind: 'lowConfidence', averageConfidence: 4 }]],
  ['nothing after a century', { highestBreak: 100 }, []],
  ['nothing for a single category', { results: [createResult('potting', 7)] }, []],
])('listStarterQuestions suggests %s', (_, fields, expectedQuestions) => {
  const recentStats = summarizeRecentStats([createSession(fields)], TODAY);

  expect(listStarterQuestions(recentStats)).toMatchObject(expectedQuestions);
});

test('summarizePlanForCoach gives the progress and the next session that has not passed', () => {
  const plan = {
    title: 'Summer league',
    startDate: '2026-07-11',
    lengthDays: 14,
    targetDate: '2026-07-25',
    focus: ['potting', 'safety'],
    sessions: [
      { dayIndex: 1, status: 'done', title: 'Blues' },
      { dayIndex: 3, status: 'pending', title: 'Escapes' },
      { dayIndex: 5, status: 'pending', title: 'Blacks' },
    ],
  };

  expect(summarizePlanForCoach(plan, TODAY)).toBe(
    'Summer league; day 5 of 14; focus: potting, safety; 1 of 3 sessions done; next session: Blacks; target date in 10 days',
  );
});
