import { DRILL_CATALOG, isAboutInjury, normalizeSearchText } from '@baulkline/domain';

import { FAKE_COACH_TEXTS } from './fakeCoachTexts.js';

const CHUNK_DELAY_MS = 20;
// The first match wins, so specific subjects come before general ones.
const SUBJECT_PATTERNS = {
  matchprep: /\b(match|tournament|nerv|pressure|confiden|mecz|turniej|stres|nerw|presj|pewnosc)/,
  longgame: /\b(long|distance|dlug|dystans)/,
  safety: /\b(safe|snookered|a snooker|escape|break off|odstawn|ze snookera|rozbici|rozbij)/,
  breakbuilding: /\b(break|century|clear|line up|brejk|czyszcz)/,
  cueball: /\b(screw|stun|side|spin|position|cue ball|white|cofk|rotacj|pozycj|bial)/,
  potting: /\b(pot|miss|aim|stance|bridge|grip|rest|wbi|pudl|celow|postaw|most|chwyt)/,
};
const SUBJECTS_BY_TOPIC = { tactics: 'safety', matchprep: 'matchprep' };
const GENERAL_PATTERN =
  /\b(snooker|practi|train|drill|improve|work on|better|cue|frame|shot|table|game|cwicz|tren|popraw|kij|frejm|uderz|stol|gr[aey]\b)/;

/** Returns a key of `advice`, or null when the first question has no connection with snooker. */
function chooseSubject({ context, messages }) {
  const words = normalizeSearchText(messages.at(-1).text);
  const subject =
    Object.keys(SUBJECT_PATTERNS).find((key) => SUBJECT_PATTERNS[key].test(words)) ??
    SUBJECTS_BY_TOPIC[context.topic];
  if (subject) {
    return subject;
  }
  if (messages.length === 1 && context.topic === 'general' && !GENERAL_PATTERN.test(words)) {
    return null;
  }
  return context.recentStats?.weakestCategory ?? 'potting';
}

function describeStats(subject, stats, texts) {
  if (!stats) {
    return texts.noStats;
  }
  const formatNumber = (value) => value.toFixed(1).replace('.', texts.decimalSeparator);
  const rate = stats.successRateByCategory[subject] ?? null;
  if (subject === 'matchprep' && stats.averageConfidence !== null) {
    return texts.describeConfidence(formatNumber(stats.averageConfidence));
  }
  if (subject === 'breakbuilding' && stats.highestBreak !== null) {
    return texts.describeBreak(stats.highestBreak);
  }
  if (rate !== null && stats.successRate !== null) {
    const rates = [rate, stats.successRate].map((value) => `${formatNumber(value)}%`);
    return texts.describeRate(texts.advice[subject].skill, ...rates);
  }
  return '';
}

function recommendDrill(subject, { level, language }) {
  const category = subject === 'matchprep' ? 'potting' : subject;
  const drills = DRILL_CATALOG.filter((drill) => drill.category === category);
  const { id, text } = drills.find((drill) => drill.level === level) ?? drills.at(-1);
  return `[${text[language].name}](drill:${id})`;
}

function listParagraphs(request, texts) {
  if (isAboutInjury(request.messages.at(-1).text)) {
    return [texts.injury];
  }
  const subject = chooseSubject(request);
  if (subject === null) {
    return [texts.offTopic];
  }
  const { cause, steps } = texts.advice[subject];
  return [
    `${describeStats(subject, request.context.recentStats, texts)} ${cause}`.trim(),
    steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    recommendDrill(subject, request.context),
  ];
}

export function writeFakeCoachReply(request) {
  const texts = FAKE_COACH_TEXTS[request.context.language];
  return [...listParagraphs(request, texts), texts.signature].join('\n\n');
}

/** Yields a rule-based reply three words at a time, slowly enough to see it stream. */
export async function* streamFakeCoachReply(request) {
  for (const chunk of writeFakeCoachReply(request).match(/(\S+\s*){1,3}/g)) {
    yield chunk;
    await new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MS));
  }
}
