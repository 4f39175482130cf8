export const ai = {
  consentTitle: 'Włączyć trenera AI?',
  consentMessage:
    'Twoje pytania, poziom, wyniki treningów, plan, oceny pewności siebie i dane zapisanych turniejów trafiają do usługi AI, która pisze odpowiedzi, plany i słowa otuchy. Imię i adres e-mail nie są wysyłane. Możesz to wyłączyć w ustawieniach.',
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
