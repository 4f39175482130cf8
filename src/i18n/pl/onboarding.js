export const onboarding = {
  title: 'Jak wygląda Twoja gra?',
  displayName: 'Twoje imię',
  level: 'Poziom',
  city: 'Miejscowość',
  country: 'Kraj',
  weeklyHours: 'Czas przy stole w tygodniu',
  finish: 'Zacznij trenować',
};
