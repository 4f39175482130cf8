import { normalizeSearchText } from '../normalizeSearchText.js';

import * as lists from './injuryPatterns.js';

const MAX_WORD_GAP = 4;

// Compiled on first use, to keep the work out of the app's launch.
let patterns = null;

function compilePatterns() {
  const join = (alternatives) => `(?:${alternatives.join('|')})`;
  const compile = (alternatives, flags) => new RegExp(`\\b${join(alternatives)}\\b`, flags);
  const gap = `(?: \\w+){0,${MAX_WORD_GAP}} `;
  const anyPart = join([
    ...lists.INJURY_PRONE_PARTS,
    ...lists.CUEING_PARTS,
    ...lists.SIGHTING_PARTS,
  ]);
  const complaint = join(lists.COMPLAINTS);
  return {
    ignored: compile(lists.IGNORED_PHRASES, 'g'),
    medical: compile(lists.MEDICAL_TERMS),
    pain: compile(lists.PAIN_TERMS),
    setback: compile(lists.SETBACKS),
    injuryPronePart: compile(lists.INJURY_PRONE_PARTS),
    cueingPart: compile(lists.CUEING_PARTS),
    bodyComplaint: compile([anyPart + gap + complaint, complaint + gap + anyPart]),
    tension: compile(lists.TENSION_TERMS),
    posture: compile(lists.POSTURE_TERMS),
    cueing: compile(lists.CUEING_TERMS),
  };
}

function isSentenceAboutInjury(sentence) {
  const words = normalizeSearchText(sentence)
    .replace(/\W+/g, ' ')
    .replace(patterns.ignored, 'ignored');
  const hasMatch = (name) => patterns[name].test(words);
  if (hasMatch('medical')) {
    return true;
  }
  if (hasMatch('pain')) {
    return hasMatch('injuryPronePart') || hasMatch('cueingPart') || !hasMatch('setback');
  }
  if (hasMatch('tension')) {
    return false;
  }
  const hasBodyPart =
    hasMatch('injuryPronePart') || (hasMatch('cueingPart') && !hasMatch('cueing'));
  return hasMatch('bodyComplaint') || (hasBodyPart && !hasMatch('posture'));
}

/** Whether `text`, in English or Polish, is about physical pain or injury. */
export function isAboutInjury(text) {
  patterns ??= compilePatterns();
  return text.split(/[.!?\n]+/).some(isSentenceAboutInjury);
}
