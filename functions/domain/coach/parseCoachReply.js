import { findCatalogDrill } from '../drills/index.js';

const LIST_ITEM = /^(?:[-*•]|(\d{1,2})[.)])\s+(.*)$/;
const DRILL_REFERENCE = /\[([^[\]\n]+)\]\(drill: ?([\w-]+)\)/g;
const BOLD_TEXT = /\*\*(?=\S)(.+?)\*\*/;
const INCOMPLETE_REFERENCE = /\[([^[\]\n]*)(?:\](?:\([\w: -]*)?)?$/;

/** Hides the markup at the end of a partial reply that a later chunk will complete. */
function completeMarkup(text) {
  const body = text.replace(INCOMPLETE_REFERENCE, '$1').replace(/\*+$/, '');
  const lastLine = body.slice(body.lastIndexOf('\n') + 1);
  const isBoldOpen = lastLine.split('**').length % 2 === 0;
  return isBoldOpen ? `${body}**` : body;
}

function parseSpans(content) {
  return content
    .replace(DRILL_REFERENCE, '$1')
    .split(BOLD_TEXT)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseLine(line) {
  const [, itemNumber, itemContent] = line.match(LIST_ITEM) ?? [];
  const content = itemContent ?? line;
  const spans = parseSpans(content);
  const drillIds = [...content.matchAll(DRILL_REFERENCE)]
    .map(([, , drillId]) => drillId)
    .filter((drillId) => findCatalogDrill(drillId));
  const isOnlyDrill =
    drillIds.length === 1 && /^[\s*.]*$/.test(content.replace(DRILL_REFERENCE, ''));
  const marker = itemNumber ? `${itemNumber}.` : '•';
  const block = itemContent ? { type: 'listItem', marker, spans } : { type: 'paragraph', spans };
  return { block, drillIds, isOnlyDrill };
}

/**
 * Parses a reply into blocks: `{ type: 'paragraph', spans }`, `{ type: 'listItem', marker, spans }`
 * and `{ type: 'drill', drillId }`, where a span is `{ text, isBold }`. `[name](drill:id)` yields one
 * drill block for each catalogue id, and the bare name for an unknown id. Other markup stays text.
 */
export function parseCoachReply(text, { isPartial = false } = {}) {
  const lines = (isPartial ? completeMarkup(text) : text).split('\n').map((line) => line.trim());
  const shownDrillIds = new Set();
  const blocks = [];
  for (const { block, drillIds, isOnlyDrill } of lines.filter(Boolean).map(parseLine)) {
    const newDrillIds = [...new Set(drillIds)].filter((drillId) => !shownDrillIds.has(drillId));
    // The card shows the name, so a line with nothing else would repeat it.
    if (!isOnlyDrill || newDrillIds.length === 0) {
      blocks.push(block);
    }
    for (const drillId of newDrillIds) {
      shownDrillIds.add(drillId);
      blocks.push({ type: 'drill', drillId });
    }
  }
  return blocks;
}

/** Returns a reply without its markup, for the clipboard and for screen readers. */
export function removeReplyMarkup(text) {
  return text.replace(DRILL_REFERENCE, '$1').split(BOLD_TEXT).join('');
}
