import { getPlanEndDate } from '@baulkline/domain';

/** Returns "4 Jan – 31 Jan", with the year when the plan did not end in the year of `today`. */
export function formatPlanDates({ plan, formatDate, today }) {
  const endDate = getPlanEndDate(plan.startDate, plan.lengthDays);
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(endDate, isThisYear ? 'short' : 'shortYear');
  return plan.lengthDays === 1 ? endText : `${formatDate(plan.startDate, 'short')} – ${endText}`;
}
