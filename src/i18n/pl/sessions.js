export const sessions = {
  title: 'Zapisz trening',
  save: 'Zapisz trening',
  saved: 'Trening zapisany',
  offline: 'Brak internetu. Trening zapisze się w telefonie i zsynchronizuje później.',
  date: 'Data',
  minutes: 'Minuty',
  addDrill: 'Dodaj ćwiczenie',
  successes: 'Udane',
  attempts: 'Próby',
  highestBreak: 'Najwyższy brejk',
  confidence: 'Pewność siebie',
  notes: 'Notatki',
  issues: {
    highestBreak: {
      max_value: 'Maksymalny brejk to 147.',
    },
    successes: {
      check: 'Udanych nie może być więcej niż prób.',
    },
  },
};
