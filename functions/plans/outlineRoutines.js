import { CATEGORIES, getMainCategories, LEVEL_PRIORITY_CATEGORIES } from '@baulkline/domain';

// A routine is a session's list of drills. Few routines keep the model's answer short, and
// repeating them spaces the practice of each drill.
const MAX_ROUTINE_COUNT = 5;
const MAX_SUPPORT_PERCENTAGE = 40;

// firestore.rules allows 6 drills in a planned session.
const SLOT_LAYOUTS = [
  { minSessionMinutes: 150, mainCount: 4, supportCount: 2 },
  { minSessionMinutes: 100, mainCount: 3, supportCount: 2 },
  { minSessionMinutes: 65, mainCount: 3, supportCount: 1 },
  { minSessionMinutes: 35, mainCount: 2, supportCount: 1 },
  { minSessionMinutes: 20, mainCount: 1, supportCount: 1 },
  { minSessionMinutes: 0, mainCount: 1, supportCount: 0 },
];

export function getSlotLayout(sessionMinutes) {
  return SLOT_LAYOUTS.find(({ minSessionMinutes }) => sessionMinutes >= minSessionMinutes);
}

/** Returns whole minutes that sum to `minutes`, for the main slots and then the support slots. */
export function divideSessionMinutes(minutes, { mainCount, supportCount }) {
  const supportMinutes = Array.from({ length: supportCount }, () =>
    Math.floor(
      Math.min(
        minutes / (mainCount + supportCount),
        (minutes * MAX_SUPPORT_PERCENTAGE) / 100 / supportCount,
      ),
    ),
  );
  const mainTotal = supportMinutes.reduce((remainder, value) => remainder - value, minutes);
  const mainMinutes = Array.from({ length: mainCount }, (_, index) =>
    Math.ceil((mainTotal - index) / mainCount),
  );
  return [...mainMinutes, ...supportMinutes];
}

function getSupportCategories({ focus, level, mainCategories }) {
  const priorityCategories = LEVEL_PRIORITY_CATEGORIES[level];
  const shouldUsePriorities = priorityCategories.length > 0 && focus.length < CATEGORIES.length;
  const candidates = shouldUsePriorities ? priorityCategories : CATEGORIES;
  const otherCategories = candidates.filter((category) => !mainCategories.includes(category));
  return otherCategories.length > 0 ? otherCategories : candidates;
}

/**
 * Returns each routine as the category of each of its slots. Every routine meets the focus and
 * level shares by itself, so a plan still meets them after any session is removed.
 */
export function outlineRoutines({ focus, level, layout, schedule }) {
  const mainCategories = getMainCategories(focus, level);
  const supportCategories = getSupportCategories({ focus, level, mainCategories });
  const useCounts = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));

  function takeLeastUsedCategory(categories) {
    const [category] = [...categories].sort(
      (first, second) => useCounts[first] - useCounts[second],
    );
    useCounts[category] += 1;
    return category;
  }

  // Taper sessions add no routine, so they repeat drills from earlier in the plan.
  const fullSessionCount = schedule.filter(({ isTaper }) => !isTaper).length;
  const routineCount = Math.min(MAX_ROUTINE_COUNT, Math.max(1, fullSessionCount));
  return Array.from({ length: routineCount }, () => [
    ...Array.from({ length: layout.mainCount }, () => takeLeastUsedCategory(mainCategories)),
    ...Array.from({ length: layout.supportCount }, () => takeLeastUsedCategory(supportCategories)),
  ]);
}
