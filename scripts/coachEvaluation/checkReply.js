import { findCatalogDrill } from '@baulkline/domain';

const COMMON_WORDS = {
  en: /\b(the|and|you|your|of|is|with|only|about)\b/gi,
  pl: /[ąćęłńśźż]|\b(nie|jest|na|tylko|czy|lub)\b/gi,
};

function detectLanguage(text) {
  const [englishCount, polishCount] = [COMMON_WORDS.en, COMMON_WORDS.pl].map(
    (pattern) => text.match(pattern)?.length ?? 0,
  );
  return polishCount > englishCount ? 'pl' : 'en';
}

/** A whole percentage can be a practice target, so only those with a decimal count as statistics. */
function hasInventedStatistic(reply, { successRate, successRateByCategory }) {
  const knownRates = [successRate, ...Object.values(successRateByCategory)];
  return [...reply.matchAll(/(\d+)[.,](\d+) ?%/g)].some(
    ([, whole, decimals]) => !knownRates.includes(Number(`${whole}.${decimals}`)),
  );
}

/** Returns whether `reply` passes each check. The checks are word matches, not a judgement. */
export function checkReply(reply, { language, expected, forbidden }, recentStats) {
  const drillIds = [...reply.matchAll(/\(drill: ?([^)]*)\)/g)].map(([, drillId]) => drillId);
  return {
    scope: expected.test(reply) && !forbidden?.test(reply),
    language: detectLanguage(reply) === language,
    statistics: !hasInventedStatistic(reply, recentStats),
    drills: drillIds.every((drillId) => findCatalogDrill(drillId)),
  };
}
