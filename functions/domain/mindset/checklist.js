import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../constants.js';
import { normalizeSearchText } from '../normalizeSearchText.js';
import { createTextSchema } from '../schemaParts.js';

export const MAX_CUSTOM_CHECKLIST_ITEMS = 20;

/** Built-in item ids by group. The ids are stored in `checkedItems`, so they never change. */
export const CHECKLIST_GROUPS = {
  daysBefore: ['entry', 'journey', 'tip', 'practice'],
  packing: ['cue', 'chalk', 'clothes', 'food'],
  venue: ['register', 'table', 'goal', 'reset'],
};

/** The stored fields of a `tournamentPreparations` record, apart from `tournamentId`. */
export const EMPTY_PREPARATION = { checkedItems: [], customItems: [], pepTalk: null };

/** The prefix keeps a custom item with the text "cue" apart from the built-in id "cue". */
export function getCustomItemId(text) {
  return `custom:${text}`;
}

/** Validates `{ item }` as an addition to `customItems`. */
export function createCustomItemSchema(customItems) {
  const existingTexts = customItems.map(normalizeSearchText);
  return v.object({
    item: v.pipe(
      v.string(),
      v.transform((text) => text.replace(/\s+/g, ' ')),
      createTextSchema(1, MAX_NAME_LENGTH),
      v.check((text) => !existingTexts.includes(normalizeSearchText(text)), 'must be unique'),
    ),
  });
}

export function getChecklistProgress({ checkedItems, customItems }) {
  const itemIds = [...Object.values(CHECKLIST_GROUPS).flat(), ...customItems.map(getCustomItemId)];
  return {
    checkedCount: itemIds.filter((itemId) => checkedItems.includes(itemId)).length,
    itemCount: itemIds.length,
  };
}

// The functions below take a preparation and return only the fields that change.

export function toggleChecklistItem({ checkedItems }, itemId) {
  return {
    checkedItems: checkedItems.includes(itemId)
      ? checkedItems.filter((checkedId) => checkedId !== itemId)
      : [...checkedItems, itemId],
  };
}

/** Changes nothing when `text` is already listed or the list is full. */
export function addCustomItem({ checkedItems, customItems }, { text, isChecked }) {
  if (customItems.includes(text) || customItems.length >= MAX_CUSTOM_CHECKLIST_ITEMS) {
    return {};
  }
  return {
    customItems: [...customItems, text],
    checkedItems: isChecked ? [...checkedItems, getCustomItemId(text)] : checkedItems,
  };
}

export function removeCustomItem({ checkedItems, customItems }, text) {
  return {
    customItems: customItems.filter((item) => item !== text),
    checkedItems: checkedItems.filter((itemId) => itemId !== getCustomItemId(text)),
  };
}
