import * as fc from 'fast-check';

import { validateFields } from '../schemaParts.js';

import {
  addCustomItem,
  createCustomItemSchema,
  EMPTY_PREPARATION,
  getChecklistProgress,
  getCustomItemId,
  MAX_CUSTOM_CHECKLIST_ITEMS,
  removeCustomItem,
  toggleChecklistItem,
} from './checklist.js';

describe('createCustomItemSchema', () => {
  const schema = createCustomItemSchema(['Złota muszka']);

  test('collapses the whitespace of pasted text', () => {
    expect(validateFields(schema, { item: ' Phone\n\t charger ' }).output.item).toBe(
      'Phone charger',
    );
  });

  test.each([
    ['  ', 'min_length'],
    ['a'.repeat(81), 'max_length'],
    ['zlota  MUSZKA', 'check'],
  ])('rejects %p with the issue %s', (item, issueType) => {
    expect(validateFields(schema, { item }).issues.item.type).toBe(issueType);
  });
});

test('toggling an item twice unticks it', () => {
  const ticked = toggleChecklistItem({ checkedItems: ['chalk'] }, 'cue');

  expect(ticked.checkedItems).toEqual(['chalk', 'cue']);
  expect(toggleChecklistItem(ticked, 'cue').checkedItems).toEqual(['chalk']);
});

test('a custom item named like a built-in id has its own tick', () => {
  const preparation = { checkedItems: ['cue'], customItems: ['cue'] };

  expect(getChecklistProgress(preparation)).toEqual({ checkedCount: 1, itemCount: 13 });
});

test('removing a custom item removes its tick', () => {
  const preparation = { checkedItems: ['cue', getCustomItemId('Cash')], customItems: ['Cash'] };

  expect(removeCustomItem(preparation, 'Cash')).toEqual({ checkedItems: ['cue'], customItems: [] });
});

test('added items stay unique and within the stored limit', () => {
  const itemArbitrary = fc.record({ text: fc.nat(40).map(String), isChecked: fc.boolean() });
  const property = fc.property(fc.array(itemArbitrary, { maxLength: 80, size: 'max' }), (items) => {
    const { customItems } = items.reduce(
      (preparation, item) => ({ ...preparation, ...addCustomItem(preparation, item) }),
      EMPTY_PREPARATION,
    );
    const uniqueTexts = [...new Set(items.map(({ text }) => text))];

    expect(customItems).toEqual(uniqueTexts.slice(0, MAX_CUSTOM_CHECKLIST_ITEMS));
  });
  fc.assert(property, { seed: 1 });
});
