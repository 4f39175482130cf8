import { CATEGORIES } from '../constants.js';

import { getTaperStartIndex } from './planDates.js';
import { sumPlannedMinutes } from './planSchedule.js';
import { LEVEL_PRIORITY_CATEGORIES } from './planSchemas.js';

/** Returns the categories that get at least 60% of each session's minutes. */
export function getMainCategories(focus, level) {
  const priorityCategories = LEVEL_PRIORITY_CATEGORIES[level];
  const isEveryCategoryChosen = focus.length === CATEGORIES.length;
  return isEveryCategoryChosen && priorityCategories.length > 0 ? priorityCategories : focus;
}

/** Returns the facts that explain a generated `plan`, as it stands after swaps and removals. */
export function explainPlan(plan, level) {
  const drills = plan.sessions.flatMap((session) => session.drills);
  const mainCategories = getMainCategories(plan.focus, level);
  const mainDrills = drills.filter(({ category }) => mainCategories.includes(category));
  const usedOptions = plan.drillOptions.filter((option) =>
    drills.some(({ catalogId }) => catalogId === option.catalogId),
  );
  const harderOption = usedOptions.find(({ masteredDrillId }) => masteredDrillId !== null);
  return {
    mainCategories: mainCategories.filter((category) =>
      mainDrills.some((drill) => drill.category === category),
    ),
    mainPercentage: Math.round((sumPlannedMinutes(mainDrills) * 100) / sumPlannedMinutes(drills)),
    hasResults: usedOptions.some(({ hasResults }) => hasResults),
    hasTaper: plan.sessions.some(({ dayIndex }) => dayIndex >= getTaperStartIndex(plan)),
    promotion: harderOption
      ? { masteredDrillId: harderOption.masteredDrillId, harderDrillId: harderOption.catalogId }
      : null,
  };
}
