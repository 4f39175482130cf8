import { createThreadTitle } from './coachThreads.js';

test.each([
  ['joins lines', ' Long pots\n\nagain ', 'Long pots again'],
  ['shortens at a word', 'snooker, '.repeat(10), `${'snooker, '.repeat(5)}snooker…`],
  ['keeps emoji whole', '🎱'.repeat(61), `${'🎱'.repeat(60)}…`],
])('createThreadTitle %s', (_, question, expectedTitle) => {
  expect(createThreadTitle(question)).toBe(expectedTitle);
});
