import { randomUUID } from 'node:crypto';

import { CATEGORIES, DRILL_CATALOG, getPlanEndDate, getToday } from '@baulkline/domain';

import { allocateDrills } from '../../dev/seed/createSamplePlan.js';

const LONGEST_TITLE = 'ż'.repeat(80);

/** Returns a draft of 30 sessions with 6 drills each, which uses the whole catalogue. */
export function createLargestPlanDraft() {
  const sessions = Array.from({ length: 30 }, (_, index) => {
    const drills = Array.from(
      { length: 6 },
      (_, offset) => DRILL_CATALOG[(index * 6 + offset) % DRILL_CATALOG.length],
    );
    return {
      dayIndex: index + 1,
      title: LONGEST_TITLE,
      minutes: 168,
      drills: allocateDrills(drills, 168),
    };
  });
  return {
    id: randomUUID(),
    title: LONGEST_TITLE,
    startDate: getToday(),
    lengthDays: 30,
    targetDate: getPlanEndDate(getToday(), 30),
    sessionsPerWeek: 7,
    focus: CATEGORIES,
    sessions,
  };
}
