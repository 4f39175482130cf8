export const coach = {
  prompt: 'Nad czym popracujemy?',
  ask: 'Zapytaj trenera',
  send: 'Wyślij',
  offline: 'Brak internetu. Trener potrzebuje połączenia.',
};
