import { useReportAiContent } from '../ai/useReportAiContent.js';

function describeSession({ dayIndex, title, drills }) {
  return `${dayIndex}. ${title}: ${drills.map(({ catalogId }) => catalogId).join(', ')}`;
}

/** Returns a function that reports what the model wrote in a saved or previewed plan. */
export function useReportPlan() {
  const reportAiContent = useReportAiContent();
  return (plan) =>
    reportAiContent({
      kind: 'plan',
      text: [plan.title, ...plan.sessions.map(describeSession)].join('\n'),
    });
}
