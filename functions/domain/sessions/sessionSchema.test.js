import { validateFields } from '../schemaParts.js';

import { createSessionFormSchema } from './sessionSchema.js';
import { createSessionValues, toSessionValues } from './sessionValues.js';

const TODAY = '2026-07-15';
const DRILL = { drillId: 'stun', name: 'Stun', category: 'cueball' };

function validate(fields) {
  const values = { ...createSessionValues({ date: TODAY }), ...fields };
  return validateFields(createSessionFormSchema(TODAY), values);
}

function createResults(successes, attempts, length = 1) {
  return { results: Array(length).fill({ ...DRILL, successes, attempts }) };
}

test('accepts a session without drills', () => {
  expect(validate({}).output.results).toEqual([]);
});

test('omits a drill without attempts', () => {
  expect(validate(createResults('0', '0')).output.results).toEqual([]);
});

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  [' 047 ', 47],
  ['147', 147],
])('parses highestBreak "%s" as %s', (highestBreak, expected) => {
  expect(validate({ highestBreak }).output.highestBreak).toBe(expected);
});

test.each(['1,5', '1.5', '1e2', '-3'])('rejects "%s" in every whole-number field', (text) => {
  const { issues } = validate({ minutes: text, highestBreak: text, ...createResults(text, text) });

  expect(Object.entries(issues).map(([path, issue]) => [path, issue.type])).toEqual([
    ['minutes', 'digits'],
    ['results.0.attempts', 'digits'],
    ['results.0.successes', 'digits'],
    ['highestBreak', 'digits'],
  ]);
});

test.each([
  ['a future date', { date: '2026-07-16' }, 'date'],
  ['0 minutes', { minutes: '0' }, 'minutes'],
  ['721 minutes', { minutes: '721' }, 'minutes'],
  ['highestBreak above 147', { highestBreak: '148' }, 'highestBreak'],
  ['successes above attempts', createResults('11', '10'), 'results.0.successes'],
  ['successes without attempts', createResults('1', '0'), 'results.0.successes'],
  ['1,001 attempts', createResults('0', '1001'), 'results.0.attempts'],
  ['21 drills', createResults('1', '1', 21), 'results'],
  ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }, 'notes'],
])('rejects %s', (_title, fields, expectedPath) => {
  expect(Object.keys(validate(fields).issues)).toEqual([expectedPath]);
});

test.each([null, 0, 54])(
  'a session with highestBreak %s is unchanged by editing',
  (highestBreak) => {
    const session = {
      date: TODAY,
      minutes: 45,
      highestBreak,
      confidence: 7,
      notes: 'Slow backswing',
      ...createResults(13, 20),
    };

    expect(validate(toSessionValues(session)).output).toEqual(session);
  },
);
