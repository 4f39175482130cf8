import { normalizeSearchText } from '../normalizeSearchText.js';

import * as sources from './injuryPatterns.js';

const MAX_WORD_GAP = 4;

let patterns = null;

function compilePatterns() {
  const compile = (source, flags) => new RegExp(String.raw`\b(?:${source})\b`, flags);
  const gap = String.raw`(?: \w+){0,${MAX_WORD_GAP}} `;
  const bodyPart = `(?:${sources.BODY_PARTS})`;
  const complaint = `(?:${sources.BODY_COMPLAINTS})`;
  return {
    ignored: compile(sources.IGNORED_PHRASES, 'g'),
    medical: compile(sources.MEDICAL_TERMS),
    pain: compile(sources.PAIN_TERMS),
    setback: compile(sources.SETBACKS),
    technique: compile(sources.TECHNIQUE_TERMS),
    bodyPart: compile(bodyPart),
    bodyComplaint: compile(`${bodyPart}${gap}${complaint}|${complaint}${gap}${bodyPart}`),
  };
}

function isSentenceAboutInjury(sentence) {
  const words = normalizeSearchText(sentence)
    .replace(/\W+/g, ' ')
    .replace(patterns.ignored, 'ignored');
  const hasMatch = (name) => patterns[name].test(words);
  return (
    hasMatch('medical') ||
    (hasMatch('pain') && (hasMatch('bodyPart') || !hasMatch('setback'))) ||
    (hasMatch('bodyComplaint') && !hasMatch('technique'))
  );
}

/** Whether `text`, in English or Polish, is about physical pain or injury. */
export function isAboutInjury(text) {
  patterns ??= compilePatterns();
  return text.split(/[.!?\n]+/).some(isSentenceAboutInjury);
}
