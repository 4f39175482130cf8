import { validateFields } from '../schemaParts.js';

import { buildCheckInTrend, checkInFormSchema } from './checkIns.js';

describe('checkInFormSchema', () => {
  const values = { score: 7, mood: 'calm', note: '' };

  test('trims the note', () => {
    const { output } = validateFields(checkInFormSchema, { ...values, note: ' Slept well\n' });

    expect(output).toEqual({ ...values, note: 'Slept well' });
  });

  test.each([
    ['score', 0],
    ['score', 11],
    ['score', 6.5],
    ['mood', null],
    ['note', 'a'.repeat(1001)],
  ])('rejects an invalid %s (case %#)', (field, value) => {
    const { issues } = validateFields(checkInFormSchema, { ...values, [field]: value });

    expect(Object.keys(issues)).toEqual([field]);
  });
});

describe('buildCheckInTrend', () => {
  const checkIns = [
    { date: '2026-06-12', score: 8 },
    { date: '2026-06-06', score: 4 },
    { date: '2026-06-12', score: 7 },
    { date: '2026-06-05', score: 5 },
  ];
  const trend = buildCheckInTrend(checkIns, { today: '2026-06-12', dayCount: 7 });

  test('has one averaged point a day, oldest first', () => {
    expect(trend.points).toEqual([
      { date: '2026-06-06', value: 4 },
      { date: '2026-06-12', value: 7.5 },
    ]);
  });

  test('compares the average with the previous period', () => {
    expect(trend).toMatchObject({ checkInCount: 3, value: 6.3, change: 1.3 });
  });

  test('has a null value for a period without check-ins', () => {
    const emptyTrend = buildCheckInTrend(checkIns, { today: '2026-09-01', dayCount: 7 });

    expect(emptyTrend).toMatchObject({ checkInCount: 0, value: null, change: null, points: [] });
  });
});
