export const plans = {
  newPlan: 'New plan',
  emptyTitle: 'No plan yet',
  emptyMessage: 'Tell your coach what to work on, and get up to 30 days of practice.',
  statuses: {
    active: 'Active',
    completed: 'Completed',
    archived: 'Archived',
  },
  generate: 'Build my plan',
  offline: 'Building a plan needs a connection.',
  lengthDays: 'Length in days',
  sessionsPerWeek: 'Sessions a week',
  focus: 'Focus',
  save: 'Save plan',
  startSession: 'Start session',
  restDay: 'Rest day',
};
