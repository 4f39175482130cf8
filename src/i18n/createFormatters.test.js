import { createFormatters } from './createFormatters.js';
import { createI18n } from './createI18n.js';

function createTranslator(language) {
  const { t } = createI18n(language);
  return { t, ...createFormatters({ t, language, today: '2026-06-01' }) };
}

test.each([
  ['en', 'Monday 1 June'],
  ['pl', 'Poniedziałek, 1 czerwca'],
])('weekdayLong in %s is "%s"', (language, expected) => {
  expect(createTranslator(language).formatDate('2026-06-01', 'weekdayLong')).toBe(expected);
});

test('a Polish relative date is lower case after a colon', () => {
  const { t, formatRelativeDate } = createTranslator('pl');

  const text = t('plans.detail.nextSession', { date: formatRelativeDate('2026-06-02') });

  expect(text).toBe('Następny trening: jutro');
});
