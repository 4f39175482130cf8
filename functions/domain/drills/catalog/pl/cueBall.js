export const cueBall = {
  'dead-weight': {
    name: 'Wyczucie siły',
    setup:
      'Biała w polu D, stół pusty. Zagraj ją od górnej bandy tak, by wróciła w okolice punktu różowej.',
    success: 'Biała staje najwyżej 25 cm od punktu różowej.',
    tips: [
      'Siłę reguluj długością zamachu, nie chwytem.',
      'Na nowym stole zacznij od tego ćwiczenia, żeby poznać jego szybkość.',
    ],
    easier: 'Dotocz białą wprost do punktu różowej, bez bandy.',
    harder: 'Zatrzymuj białą kolejno na punktach czarnej, różowej i niebieskiej.',
  },
  stun: {
    name: 'Stop',
    setup: 'Prosta niebieska do środkowej kieszeni, biała 40 cm za nią. Uderz tuż pod środkiem.',
    success: 'Niebieska wpada, a biała staje w miejscu.',
    tips: [
      'Jeśli biała toczy się dalej, uderz niżej lub trochę mocniej.',
      'Jeśli ucieka w bok, trafienie nie było pełne.',
    ],
    easier: 'Przysuń białą na 20 cm.',
    harder: 'Odsuń białą na 70 cm i uderz niżej.',
  },
  'follow-through': {
    name: 'Rotacja postępowa',
    setup:
      'Prosta niebieska do środkowej kieszeni, biała 40 cm za nią. Uderz wyraźnie nad środkiem.',
    success: 'Niebieska wpada, a biała staje mniej więcej w połowie drogi do kieszeni.',
    tips: [
      'Podnieś mostek, zamiast pochylać kij.',
      'Przeprowadź końcówkę kija przez białą i tam ją zatrzymaj.',
    ],
    easier: 'Zaliczaj każde wbicie, po którym biała toczy się do przodu.',
    harder: 'Zagraj tak, by biała wpadła za niebieską.',
  },
  'soft-screw': {
    name: 'Lekka cofka',
    setup: 'Prosta niebieska do środkowej kieszeni, biała 30 cm za nią. Uderz nisko i płynnie.',
    success: 'Niebieska wpada, a biała cofa się o 30–60 cm.',
    tips: [
      'Nakreduj końcówkę, obniż mostek i trzymaj kij poziomo.',
      'Rozluźnij chwyt i przejdź przez bilę: szarpnięcie gasi rotację.',
    ],
    easier: 'Zaliczaj każde wbicie, po którym biała się cofa.',
    harder: 'Cofaj kolejno o 15, 30 i 60 cm.',
  },
  'blue-to-pink': {
    name: 'Z niebieskiej na różową',
    setup:
      'Niebieska i różowa na swoich punktach. Biała 50 cm od niebieskiej, od strony bazy, pod kątem nieco cieńszym niż trzy czwarte bili.',
    success: 'Niebieska wpada, a biała staje mniej więcej w połowie drogi do różowej.',
    tips: [
      'Biała zagrana na stop odchodzi pod kątem prostym do linii wbicia.',
      'Lepiej zagrać za krótko niż za długo: zostaje wybór narożnika.',
    ],
    easier: 'Zaliczaj każdą pozycję, z której da się wbić różową.',
    harder: 'Wbij także różową.',
  },
  'black-to-blue': {
    name: 'Z czarnej na niebieską',
    setup:
      'Czarna i niebieska na swoich punktach. Biała 50 cm od czarnej, pod kątem na pół bili, nieco bliżej górnej bandy.',
    success: 'Czarna wpada, a biała staje tuż za środkową kieszenią, z pozycją na niebieską.',
    tips: [
      'Zagraj zdecydowany stop, a kąt sam poprowadzi białą w dół stołu.',
      'Stań od strony bazy, żeby z niebieskiej łatwo wrócić do czerwonych.',
    ],
    easier: 'Zaliczaj każdą pozycję, z której da się wbić niebieską.',
    harder: 'Wbij niebieską i wróć na czarną.',
  },
  'deep-screw': {
    name: 'Mocna cofka',
    setup:
      'Czerwona na wysokości różowej, 50 cm od długiej bandy. Biała 60 cm za nią, na wprost do narożnika.',
    success: 'Czerwona wpada, a biała cofa się co najmniej o metr.',
    tips: [
      'Zrób długi, wolny zamach i pauzę przed uderzeniem.',
      'Przyspieszaj przez białą, nie ruszając głową.',
    ],
    easier: 'Przysuń białą na 30 cm.',
    harder: 'Cofnij białą za linię bazy.',
  },
  'running-side': {
    name: 'Rotacja boczna',
    setup:
      'Czarna na swoim punkcie, biała 50 cm od niej, pod kątem na trzy czwarte bili. Zagraj z rotacją postępową i boczną, od górnej i długiej bandy.',
    success: 'Czarna wpada, a biała po dwóch bandach dochodzi na środek stołu.',
    tips: [
      'Rotacja boczna spycha białą z linii, więc uwzględnij to przy celowaniu.',
      'Zagraj raz bez rotacji bocznej i porównaj tory.',
    ],
    easier: 'Użyj połowy rotacji i zaliczaj każde przejście przez dwie bandy.',
    harder: 'Graj na zmianę do obu narożników, zmieniając stronę rotacji.',
  },
};
