import {
  createPlannedDrill,
  createPlanSchedule,
  findCatalogDrill,
  getMaxPlanLength,
  getPlanProgress,
  getSessionMinutes,
  getTaperMinutes,
} from '@baulkline/domain';

import { createHttpsError } from '../defineCallable.js';

import { listDrillOptions } from './listDrillOptions.js';
import { divideSessionMinutes, getSlotLayout, outlineRoutines } from './outlineRoutines.js';
import { requestPlanChoice } from './requestPlanChoice.js';

function resolveSettings({ lengthDays, sessionsPerWeek, focus, targetDate = null }, today) {
  if (targetDate !== null && targetDate < today) {
    const message = `targetDate must be ${today} or later, received ${targetDate}`;
    throw createHttpsError('invalid-argument', 'target-date-past', message);
  }
  return {
    startDate: today,
    lengthDays: Math.min(lengthDays, getMaxPlanLength(today, targetDate)),
    sessionsPerWeek,
    focus,
    targetDate,
  };
}

function countMaxSlots(routines, category) {
  return Math.max(
    ...routines.map((routine) => routine.filter((other) => other === category).length),
  );
}

/** Gives each of `drillIds`, in the model's order, the minutes of a slot of its category. */
function fillSlots({ drillIds, routine, slotMinutes, drillOptions, progress }) {
  const openSlots = routine.map((category, index) => ({ category, minutes: slotMinutes[index] }));
  return drillIds.map((id) => {
    const drill = findCatalogDrill(id);
    const slotIndex = openSlots.findIndex(({ category }) => category === drill.category);
    const [{ minutes }] = openSlots.splice(slotIndex, 1);
    const { startRate } = drillOptions.find(({ catalogId }) => catalogId === id);
    return createPlannedDrill({ drill, minutes, startRate, progress });
  });
}

/**
 * Resolves to a validated plan that starts `today`. Code sets every number, and `model` chooses,
 * orders and titles the drills.
 * - `profile` needs `level` and `weeklyHours`; `request` is the output of `planRequestSchema`.
 * - `drillStatistics` maps a catalogue id to the player's recent `{ attempts, successes }`.
 */
export async function createPlan(model, { profile, request, drillStatistics = {}, today }) {
  const { level, weeklyHours } = profile;
  const settings = resolveSettings(request, today);
  const schedule = createPlanSchedule(settings, weeklyHours);
  const sessionMinutes = getSessionMinutes(weeklyHours, settings.sessionsPerWeek);
  const layout = getSlotLayout(sessionMinutes);
  const routines = outlineRoutines({ focus: settings.focus, level, layout, schedule });

  // One attempt must fit the shortest slot of a taper session, so that any option fits any slot.
  const maxMinutesPerAttempt = Math.min(
    ...divideSessionMinutes(getTaperMinutes(sessionMinutes), layout),
  );
  const drillOptions = [...new Set(routines.flat())].flatMap((category) =>
    listDrillOptions({
      category,
      maxMinutesPerAttempt,
      player: { level, drillStatistics },
      slotCount: countMaxSlots(routines, category),
      shouldPreferFamiliar: schedule.every(({ isTaper }) => isTaper),
    }),
  );

  const choice = await requestPlanChoice(model, { level, request, routines, drillOptions });
  const sessions = schedule.map(({ dayIndex, minutes }, sessionIndex) => {
    const routineIndex = sessionIndex % routines.length;
    const { title, drillIds } = choice.sessions[routineIndex];
    const drills = fillSlots({
      drillIds,
      routine: routines[routineIndex],
      slotMinutes: divideSessionMinutes(minutes, layout),
      drillOptions,
      progress: getPlanProgress(dayIndex, settings.lengthDays),
    });
    return { dayIndex, title, minutes, drills };
  });
  return { title: choice.title, ...settings, sessions, drillOptions };
}
