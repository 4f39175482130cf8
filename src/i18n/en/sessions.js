export const sessions = {
  title: 'Log session',
  save: 'Save session',
  saved: 'Session saved',
  offline: 'You’re offline. This saves on your phone and syncs later.',
  date: 'Date',
  minutes: 'Minutes',
  addDrill: 'Add a drill',
  successes: 'Successes',
  attempts: 'Attempts',
  highestBreak: 'Highest break',
  confidence: 'Confidence',
  notes: 'Notes',
  issues: {
    highestBreak: {
      max_value: 'Maximum break is 147.',
    },
    successes: {
      check: 'Successes can’t exceed attempts.',
    },
  },
};
