export const plans = {
  newPlan: 'Nowy plan',
  emptyTitle: 'Nie masz jeszcze planu',
  emptyMessage: 'Powiedz trenerowi, nad czym chcesz pracować, a ułoży do 30 dni treningu.',
  statuses: {
    active: 'Aktywny',
    completed: 'Ukończony',
    archived: 'W archiwum',
  },
  generate: 'Ułóż plan',
  offline: 'Ułożenie planu wymaga internetu.',
  lengthDays: 'Liczba dni',
  sessionsPerWeek: 'Treningi w tygodniu',
  focus: 'Cel',
  save: 'Zapisz plan',
  startSession: 'Zacznij trening',
  restDay: 'Dzień odpoczynku',
};
