export const onboarding = {
  step: 'Krok {{number}} z {{total}}',
  steps: {
    Name: { title: 'Witaj przy stole', message: 'Trzy kroki i możesz trenować.' },
    Game: {
      title: 'Jak Ci idzie gra?',
      message: 'Dopasujemy ćwiczenia i turnieje.',
    },
    City: { title: 'Gdzie grasz?', message: 'Najpierw pokażemy turnieje w okolicy.' },
  },
  displayName: 'Twoje imię',
  displayNameHint: 'Wystarczy imię lub pseudonim. Inni gracze go nie widzą.',
  benefits: {
    plans: { title: 'Plany na Twój tydzień', message: 'Ćwiczenia dla Twojego poziomu' },
    progress: { title: 'Widoczne postępy', message: 'Brejki, skuteczność i pewność siebie' },
    tournaments: { title: 'Turnieje dla Ciebie', message: 'W Polsce i Wielkiej Brytanii' },
  },
  signedInAs: 'Zalogowano jako {{email}}',
  level: 'Poziom',
  levelDescriptions: {
    beginner: 'Nauka wbijania. Brejki do 20.',
    club: 'Gra w lidze. Brejki 20–50.',
    advanced: 'Regularne pięćdziesiątki, pogoń za setką.',
  },
  weeklyHours: 'Czas przy stole',
  weeklyHoursHint: 'Godziny treningu w tygodniu',
  city: 'Miejscowość',
  cityHint: 'Wybierz podpowiedź lub wpisz dowolną nazwę.',
  country: 'Kraj',
  finish: 'Zacznij trenować',
  issues: {
    displayName: { non_empty: 'Napisz, jak się do Ciebie zwracać.' },
    level: { picklist: 'Wybierz poziom najbliższy Twojej grze.' },
    city: { min_length: 'Wpisz miejscowość (co najmniej {{count}} znaki).' },
  },
};
