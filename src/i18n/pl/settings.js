export const settings = {
  title: 'Ustawienia',
  sections: {
    account: 'Konto',
    notifications: 'Powiadomienia',
    preferences: 'Preferencje',
    data: 'Twoje dane',
    about: 'O aplikacji',
  },
  editor: 'Redakcja turniejów',
  hoursPerWeek: '{{count}} godz. tygodniowo',
  editProfile: 'Edytuj profil',
  profileSaved: 'Profil zapisany',
  contactEmail: 'E-mail kontaktowy',
  changeEmail: {
    title: 'Zmień e-mail',
    current: 'Tym adresem się logujesz',
    newEmail: 'Nowy e-mail',
    hint: 'Wyślemy tam link. Dopóki go nie otworzysz, nic się nie zmieni.',
    sent: 'Otwórz link wysłany na adres {{email}}, a potem zaloguj się ponownie tym adresem. Jeśli link nie dotrze, konto z tym adresem może już istnieć.',
  },
  password: {
    change: 'Zmień hasło',
    add: 'Dodaj hasło',
    hint: 'Wyślemy Ci link',
    message:
      'Wyślemy link na adres {{email}}. Po ustawieniu hasła zalogujesz się ponownie na każdym telefonie.',
    sent: 'Link wysłany. Sprawdź pocztę.',
  },
  language: 'Język',
  languages: { system: 'Taki jak w telefonie', en: 'English', pl: 'Polski' },
  ai: {
    title: 'Trener AI',
    on: 'Korzysta z Twoich wyników w odpowiedziach i planach',
    off: 'Wyłączony. Nic nie trafia do usługi AI',
  },
  sync: {
    synced: 'Wszystko aktualne',
    pending_one: '{{count}} zmiana czeka na wysłanie',
    pending_few: '{{count}} zmiany czekają na wysłanie',
    pending_many: '{{count}} zmian czeka na wysłanie',
    failed: 'Synchronizacja nie działa',
    lastSynced: 'Sprawdzono: {{day, lowercase}}, {{time}}',
    offlineHint: 'Wznowimy, gdy wróci internet',
    retryHint: 'Treningi są bezpieczne, a my próbujemy dalej',
    now: 'Synchronizuj teraz',
  },
  export: { title: 'Eksportuj moje dane', hint: 'Cała zawartość konta w pliku JSON' },
  version: 'Baulkline {{version}}',
  signOut: 'Wyloguj się',
  signOutWarning: {
    title: 'Wylogować się i utracić zmiany?',
    pending_one: '{{count}} zmiana nie została jeszcze wysłana.',
    pending_few: '{{count}} zmiany nie zostały jeszcze wysłane.',
    pending_many: '{{count}} zmian nie zostało jeszcze wysłanych.',
    drafts: 'Masz niezapisany szkic lub niewysłaną wiadomość.',
    consequence: 'Wylogowanie trwale usunie te dane z telefonu.',
    confirm: 'Wyloguj mimo to',
    cancel: 'Nie wylogowuj',
  },
  deletion: {
    title: 'Usuń konto',
    heading: 'Tego nie da się cofnąć',
    message: 'Z naszych serwerów i z tego telefonu znikną:',
    items: {
      account: 'Profil i dane logowania',
      training: 'Plany, ćwiczenia i zapisane treningi',
      coach: 'Rozmowy z trenerem',
      other: 'Zapisane turnieje, oceny pewności siebie i ćwiczenia oddechowe',
    },
    editorNote:
      'Dodane przez Ciebie turnieje zostaną w Baulkline i nikt nie będzie mógł ich zmienić. Najpierw wycofaj te, które nie powinny zostać.',
    offline: 'Do usunięcia konta potrzebny jest internet.',
    start: 'Usuń moje konto',
    confirm: 'Usuń na zawsze',
    inProgress: 'Usuwamy Twoje konto…',
    interrupted:
      'Usuwanie nie dobiegło końca. Część danych mogła już zniknąć. Sprawdź połączenie i spróbuj ponownie, aby je dokończyć.',
    done: 'Twoje konto zostało usunięte.',
  },
  privacy: {
    title: 'Prywatność',
    summary: 'W Baulkline nie ma reklam ani śledzenia. Inni gracze nie widzą Twoich treningów.',
    sections: {
      stored: {
        title: 'Co przechowujemy',
        text: 'Twój adres e-mail, imię, poziom, miejscowość, kraj i tygodniowy czas przy stole; plany, ćwiczenia, treningi, oceny pewności siebie, ćwiczenia oddechowe, zapisane turnieje i listy przygotowań; rozmowy z trenerem, liczbę zapytań do AI i Twoje zgłoszenia; a także token powiadomień telefonu, jeśli zezwolisz na przypomnienia.',
      },
      location: {
        title: 'Gdzie są dane',
        text: 'W Google Firebase, które obsługuje logowanie i bazę danych, oraz w tym telefonie, aby aplikacja działała bez internetu. Wylogowanie usuwa kopię z telefonu. Kody logowania wysyła nasz dostawca poczty. Aby ograniczyć nadużycia, przez dzień lub dwa przechowujemy skrót adresu e-mail i adresu sieciowego, z którego zamówiono kod.',
      },
      ai: {
        title: 'Co trafia do AI',
        text: 'Nic, dopóki się nie zgodzisz. Potem Twoje pytania, poziom, wyniki treningów, plan, oceny pewności siebie i dane zapisanych turniejów trafiają do usługi AI, która pisze odpowiedzi, plany i słowa otuchy. Imię i adres e-mail z Twojego konta nie są wysyłane. W każdej chwili możesz to wyłączyć w ustawieniach.',
      },
      phone: {
        title: 'Twój telefon',
        text: 'Baulkline nie korzysta z lokalizacji, kontaktów, aparatu ani mikrofonu. Kalendarza i powiadomień używa tylko do turniejów i tylko za Twoją zgodą.',
      },
      control: {
        title: 'Ty decydujesz',
        text: 'Przechowujemy dane, dopóki ich nie usuniesz. W ustawieniach możesz poprawić profil, wyeksportować wszystko lub usunąć konto. Turnieje opublikowane przez redakcję są publiczne i po usunięciu konta zostają na liście bez przypisanej osoby.',
      },
    },
  },
  credits: {
    title: 'Źródła i licencje',
    sections: {
      content: {
        title: 'Ćwiczenia i tłumaczenie',
        text: 'Ćwiczenia, ich schematy i polskie teksty napisał model AI. Nie sprawdził ich zawodowy trener ani tłumacz.',
      },
      towns: {
        title: 'Miejscowości',
        text: 'Nazwy i położenie miejscowości pochodzą z GeoNames (geonames.org), na licencji CC BY 4.0 (creativecommons.org/licenses/by/4.0). Skróciliśmy listę, przywróciliśmy polską pisownię i zaokrągliliśmy współrzędne.',
      },
      fonts: {
        title: 'Kroje pisma',
        text: 'Inter (Inter Project Authors), Rajdhani (Indian Type Foundry) i Cinzel (Cinzel Project Authors), na licencji SIL Open Font License 1.1.',
      },
      icons: { title: 'Ikony', text: 'Lucide (lucide.dev), na licencji ISC.' },
    },
  },
};
