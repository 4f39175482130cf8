export const progress = {
  emptyTitle: 'Log your first session',
  emptyMessage: 'Your breaks, success rate and confidence will show up here.',
  logSession: 'Log a session',
  range: 'Period',
  successRate: 'Success rate',
};
