import { DRILL_CATALOG, findCatalogDrill, getDefaultStartRate, LEVELS } from '@baulkline/domain';

const MASTERY_RATE = 0.8;
const MIN_ATTEMPTS_FOR_RATE = 5;
const MIN_ATTEMPTS_FOR_MASTERY = 10;

// Options are sorted by rank. Every drill up to `suitable` is offered, the rest only to fill slots.
const RANKS = { promoted: 0, suitable: 1, otherLevel: 2, mastered: 3 };

function getRecentRate(drill, drillStatistics, minAttempts) {
  const { attempts = 0, successes = 0 } = drillStatistics[drill.id] ?? {};
  return attempts >= minAttempts ? successes / attempts : null;
}

/** The hardest drill of a progression has no successor, so it is never replaced. */
function shouldReplace(drill, drillStatistics) {
  const rate = getRecentRate(drill, drillStatistics, MIN_ATTEMPTS_FOR_MASTERY);
  return rate > MASTERY_RATE && findCatalogDrill(drill.harderDrillId) !== null;
}

function listPredecessors(drill) {
  return DRILL_CATALOG.filter(({ harderDrillId }) => harderDrillId === drill.id);
}

function rankDrill(drill, { level, drillStatistics }) {
  const recentRate = getRecentRate(drill, drillStatistics, MIN_ATTEMPTS_FOR_RATE);
  const levelOffset = LEVELS.indexOf(drill.level) - LEVELS.indexOf(level);
  // A successor below the player's level is no step up.
  const predecessors = levelOffset < 0 ? [] : listPredecessors(drill);
  const masteredDrill = predecessors.find((other) => shouldReplace(other, drillStatistics));
  const ranked = { drill, recentRate, levelOffset, masteredDrillId: masteredDrill?.id ?? null };
  if (shouldReplace(drill, drillStatistics)) {
    return { ...ranked, rank: RANKS.mastered };
  }
  if (masteredDrill) {
    return { ...ranked, rank: RANKS.promoted };
  }
  // A practised drill of another level stays on offer, unless it is proving too hard.
  const isManageable = levelOffset < 0 || recentRate >= getDefaultStartRate(drill);
  const isSuitable = levelOffset === 0 || (recentRate !== null && isManageable);
  return { ...ranked, rank: isSuitable ? RANKS.suitable : RANKS.otherLevel };
}

function compareRankedDrills(first, second) {
  return (
    first.rank - second.rank ||
    Math.abs(first.levelOffset) - Math.abs(second.levelOffset) ||
    first.levelOffset - second.levelOffset
  );
}

function selectDrills(rankedDrills, { slotCount, shouldPreferFamiliar }) {
  const unmastered = rankedDrills.filter(({ rank }) => rank !== RANKS.mastered);
  const familiar = unmastered.filter(({ recentRate }) => recentRate !== null);
  if (shouldPreferFamiliar && familiar.length >= slotCount) {
    return familiar;
  }
  if (unmastered.length < slotCount) {
    return rankedDrills.slice(0, slotCount);
  }
  const suitableCount = unmastered.filter(({ rank }) => rank <= RANKS.suitable).length;
  // One more than `slotCount` leaves a drill for a swap.
  return unmastered.slice(0, Math.max(suitableCount, slotCount + 1));
}

/**
 * Returns the drills of `category` that the model, and a swap, may choose from, best first.
 * `slotCount` is the most that one session needs.
 */
export function listDrillOptions({ category, maxMinutesPerAttempt, player, ...selection }) {
  const rankedDrills = DRILL_CATALOG.filter(
    (drill) => drill.category === category && drill.minutesPerAttempt <= maxMinutesPerAttempt,
  )
    .map((drill) => rankDrill(drill, player))
    .sort(compareRankedDrills);
  return selectDrills(rankedDrills, selection).map(({ drill, recentRate, masteredDrillId }) => ({
    catalogId: drill.id,
    category,
    startRate: recentRate ?? getDefaultStartRate(drill),
    hasResults: recentRate !== null,
    masteredDrillId,
  }));
}
