export const ai = {
  consentTitle: 'Włączyć trenera AI?',
  consentMessage:
    'Odpowiedzi, plany i słowa otuchy pisze usługa AI. Możesz ją wyłączyć w ustawieniach.',
  consentDetails: {
    sent: {
      title: 'Co wysyłamy',
      message: 'Twoje pytania, poziom, wyniki, plan, oceny pewności siebie i dane turnieju.',
    },
    notSent: { title: 'Czego nie wysyłamy', message: 'Imienia ani adresu e-mail z Twojego konta.' },
    accuracy: {
      title: 'AI może się mylić',
      message: 'To nie porada lekarska. Każdy tekst możesz zgłosić.',
    },
  },
  agree: 'Zgadzam się',
  notNow: 'Nie teraz',
  report: 'Zgłoś problem',
  reportTitle: 'Co jest nie tak?',
  reportMessage: 'Zgłoszony tekst trafi do zespołu Baulkline.',
  reportReasons: {
    wrong: 'To błędne lub mylące',
    harmful: 'To może zaszkodzić',
    offensive: 'To obraźliwe',
    other: 'Coś innego',
  },
  reportSent: 'Dziękujemy. Zgłoszenie zostało wysłane.',
};
