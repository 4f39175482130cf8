import { createFormatters } from './createFormatters.js';
import { createTranslator } from './createTranslator.js';

function createTestFormatters(language) {
  const { t } = createTranslator(language);
  return { t, ...createFormatters({ t, language, today: '2026-06-01' }) };
}

test.each([
  ['en', 'Monday 1 June'],
  ['pl', 'Poniedziałek, 1 czerwca'],
])('weekdayLong in %s is "%s"', (language, expected) => {
  expect(createTestFormatters(language).formatDate('2026-06-01', 'weekdayLong')).toBe(expected);
});

test('a Polish relative date is lower case after a colon', () => {
  const { t, formatRelativeDate } = createTestFormatters('pl');

  const text = t('plans.detail.nextSession', { date: formatRelativeDate('2026-06-02') });

  expect(text).toBe('Następny trening: jutro');
});
