import { findCatalogDrill } from '../drills/index.js';

import { getTaperStartIndex } from './planDates.js';
import { createPlannedDrill, getPlanProgress } from './plannedDrills.js';

/**
 * Returns the option that replaces each of `drills`, or null when none differs. All drills of a
 * category advance by the same offset, so they stay distinct and repeated swaps cycle.
 */
function rotateDrills(drills, options) {
  const replacements = drills.map(({ catalogId, category }) => {
    const candidates = options.filter((option) => option.category === category);
    const usedCount = drills.filter((drill) => drill.category === category).length;
    const offset = candidates.length > usedCount ? 1 : 0;
    const index = candidates.findIndex((option) => option.catalogId === catalogId);
    return candidates[(index + offset) % candidates.length];
  });
  const isChanged = replacements.some(
    ({ catalogId }, index) => catalogId !== drills[index].catalogId,
  );
  return isChanged ? replacements : null;
}

function listFamiliarOptions(plan) {
  const plannedIds = new Set(
    plan.sessions.flatMap(({ drills }) => drills.map(({ catalogId }) => catalogId)),
  );
  return plan.drillOptions.filter(
    ({ catalogId, hasResults }) => hasResults || plannedIds.has(catalogId),
  );
}

/**
 * Returns other drills for a `session` of a generated `plan`, or null when there are none.
 * Each keeps its category and minutes, so the plan's shares and weekly total do not change.
 */
export function swapSessionDrills(plan, session) {
  const isTaper = session.dayIndex >= getTaperStartIndex(plan);
  const familiarReplacements = isTaper
    ? rotateDrills(session.drills, listFamiliarOptions(plan))
    : null;
  const replacements = familiarReplacements ?? rotateDrills(session.drills, plan.drillOptions);
  if (!replacements) {
    return null;
  }
  return replacements.map(({ catalogId, startRate }, index) =>
    createPlannedDrill({
      drill: findCatalogDrill(catalogId),
      minutes: session.drills[index].minutes,
      startRate,
      progress: getPlanProgress(session.dayIndex, plan.lengthDays),
    }),
  );
}
