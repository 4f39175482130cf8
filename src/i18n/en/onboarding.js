export const onboarding = {
  title: 'Where is your game?',
  displayName: 'Your name',
  level: 'Level',
  city: 'Town or city',
  country: 'Country',
  weeklyHours: 'Table time each week',
  finish: 'Start training',
};
