import * as fc from 'fast-check';

import { parseCoachReply, removeReplyMarkup } from './parseCoachReply.js';

const plain = (text) => ({ text, isBold: false });
const bold = (text) => ({ text, isBold: true });
const paragraph = (...spans) => ({ type: 'paragraph', spans });
const listItem = (marker, text) => ({ type: 'listItem', marker, spans: [plain(text)] });
const STUN_CARD = { type: 'drill', drillId: 'stun' };

test.each([
  ['paragraphs', 'One.\r\n\r\nTwo.', [paragraph(plain('One.')), paragraph(plain('Two.'))]],
  ['bold text', 'Stay **down**.', [paragraph(plain('Stay '), bold('down'), plain('.'))]],
  ['bullets', '- One\n* Two', [listItem('•', 'One'), listItem('•', 'Two')]],
  ['numbered items', '1. One\n2) Two', [listItem('1.', 'One'), listItem('2.', 'Two')]],
  ['a drill on its own line', '**[Stun](drill:stun)**', [STUN_CARD]],
  ['a drill in a sentence', 'Try [it](drill:stun).', [paragraph(plain('Try it.')), STUN_CARD]],
  ['an unknown drill as its name', '[Massé](drill:masse)', [paragraph(plain('Massé'))]],
  [
    'a repeated drill as one card',
    '[Stun](drill:stun)\n[Stun](drill:stun)',
    [STUN_CARD, paragraph(plain('Stun'))],
  ],
])('parses %s', (_, text, expectedBlocks) => {
  expect(parseCoachReply(text)).toEqual(expectedBlocks);
});

test.each([
  '<b>Stun</b>',
  '[Rules](https://example.org)',
  '# Heading',
  '`code` and _emphasis_',
  '38.5% is 8 ** 2',
  'An **unclosed mark',
])('leaves %s as text', (text) => {
  expect(parseCoachReply(text)).toEqual([paragraph(plain(text))]);
});

test('shows no markup at any point of a streamed reply', () => {
  const reply = 'At **38.5%**, try **this**:\n1. **Pause** first\n\n**[Stun](drill:stun)**\nDone.';

  for (let length = 0; length <= reply.length; length += 1) {
    const blocks = parseCoachReply(reply.slice(0, length), { isPartial: true });
    const shownText = blocks.flatMap(({ spans = [] }) => spans.map(({ text }) => text)).join('');
    expect(shownText).not.toMatch(/[*[\]]|drill:/);
  }
});

test('keeps every letter of any text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('x', ' ', '\n', '*', '**', '- ', '[', ']'),
  });
  const countLetters = (text) => text.split('x').length;
  const property = fc.property(textArbitrary, fc.boolean(), (text, isPartial) => {
    const spans = parseCoachReply(text, { isPartial }).flatMap((block) => block.spans);
    return countLetters(spans.map((span) => span.text).join('')) === countLetters(text);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('removeReplyMarkup keeps the words and the lines', () => {
  expect(removeReplyMarkup('1. **Pause**\n[Stun](drill:stun)')).toBe('1. Pause\nStun');
});
