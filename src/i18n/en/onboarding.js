export const onboarding = {
  step: 'Step {{number}} of {{total}}',
  steps: {
    Name: {
      title: 'Welcome to the table',
      message: 'Three quick steps, and you’re ready to train.',
    },
    Game: {
      title: 'Where is your game?',
      message: 'Your drills and tournaments are matched to this.',
    },
    City: { title: 'Where do you play?', message: 'Tournaments near you come first.' },
  },
  displayName: 'Your name',
  displayNameHint: 'A nickname is fine. Other players don’t see it.',
  benefits: {
    plans: { title: 'Plans that fit your week', message: 'Drills for your level, day by day' },
    progress: { title: 'Progress you can see', message: 'Breaks, success rate and confidence' },
    tournaments: { title: 'Tournaments to enter', message: 'In Poland and the UK' },
  },
  signedInAs: 'Signed in as {{email}}',
  level: 'Level',
  levelDescriptions: {
    beginner: 'Learning to pot. Breaks up to about 20.',
    club: 'League nights. Breaks of 20 to 50.',
    advanced: 'Regular 50s, chasing centuries.',
  },
  weeklyHours: 'Table time',
  weeklyHoursHint: 'Hours you can practise each week',
  city: 'Town or city',
  cityHint: 'Pick a suggestion, or type any place.',
  country: 'Country',
  finish: 'Start training',
  issues: {
    displayName: { non_empty: 'Tell us what to call you.' },
    level: { picklist: 'Choose the level closest to your game.' },
    city: { min_length: 'Enter your town or city ({{count}} characters or more).' },
  },
};
