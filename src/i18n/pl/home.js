export const home = {
  tabs: {
    Coach: 'Trener',
    Plans: 'Plany',
    Progress: 'Postępy',
    Tournaments: 'Turnieje',
    Mindset: 'Psychika',
  },
  openSettings: 'Profil i ustawienia',
  start: 'Zacznij',
  dismiss: 'Zamknij',
  useAnotherAccount: 'Użyj innego konta',
  restoring: 'Pobieramy historię Twoich treningów…',
  restoredCount: 'Pobieramy historię Twoich treningów. Pobrane wpisy: {{count}}…',
  restoreFailed:
    'Baulkline potrzebuje jednorazowo internetu, aby pobrać Twoje treningi na ten telefon.',
  storageFull:
    'Pamięć telefonu jest pełna, więc nie można zapisać nowych zmian. Zwolnij trochę miejsca. To, co już zapisano, jest bezpieczne.',
  unreadableItems:
    'Część danych w telefonie jest uszkodzona. To, co było zsynchronizowane, pobieramy ponownie, a pozostałe zmiany są bezpieczne.',
  failingWrites_one:
    '{{count}} zmiana czeka na wysłanie. Jest bezpieczna w telefonie, a my próbujemy dalej.',
  failingWrites_few:
    '{{count}} zmiany czekają na wysłanie. Są bezpieczne w telefonie, a my próbujemy dalej.',
  failingWrites_many:
    '{{count}} zmian czeka na wysłanie. Są bezpieczne w telefonie, a my próbujemy dalej.',
};
