export const safety = {
  'thin-return': {
    name: 'Cienki powrót',
    setup:
      'Czerwona 15 cm w bok od punktu różowej, biała w polu D. Traf cienko w zewnętrzną stronę czerwonej.',
    success: 'Trafiasz czerwoną, a biała wraca za linię bazy.',
    tips: [
      'Im cieńsze trafienie, tym mniej przesuwa się czerwona.',
      'Myśl o sile białej, a nie o torze czerwonej.',
    ],
    easier: 'Zacznij z białą na wysokości niebieskiej.',
    harder: 'Zatrzymaj białą najwyżej 30 cm od dolnej bandy.',
  },
  'break-off': {
    name: 'Rozbicie',
    setup:
      'Ustaw pełny frejm, z białą między brązową a żółtą. Traf cienko skrajną czerwoną ostatniego rzędu, z lekką prawą rotacją.',
    success: 'Biała omija niebieską i wraca za linię bazy.',
    tips: [
      'Celuj mniej więcej w ćwierć skrajnej czerwonej.',
      'Jeśli w drodze powrotnej trafiasz niebieską, popraw najpierw rotację, potem siłę.',
    ],
    easier: 'Graj bez rotacji bocznej i bez niebieskiej na stole.',
    harder: 'Zatrzymaj białą za zieloną lub przy dolnej bandzie.',
  },
  'roll-up-snooker': {
    name: 'Dotoczenie za brązową',
    setup:
      'Żółta, zielona i brązowa na punktach, trzy czerwone w górze stołu, biała 45 cm za brązową. Graj jak po wbiciu czerwonej.',
    success: 'Biała dotyka brązowej i zostaje za nią, a wszystkie czerwone są zasłonięte.',
    tips: [
      'Użyj krótkiego mostka i bardzo krótkiego zamachu.',
      'Biała musi dojść do brązowej: za krótkie zagranie to faul.',
    ],
    easier: 'Zacznij 20 cm od brązowej.',
    harder: 'Dotaczaj białą z odległości metra.',
  },
  'one-cushion-escape': {
    name: 'Wyjście od jednej bandy',
    setup: 'Niebieska zasłania czerwoną stojącą na linii środkowej. Zagraj od długiej bandy.',
    success: 'Biała trafia najpierw w czerwoną.',
    tips: [
      'Gdy obie bile są tak samo daleko od bandy, celuj w połowę odległości między nimi.',
      'Uderzaj w środek białej i równo: rotacja i siła zmieniają kąt odbicia.',
    ],
    easier: 'Ustaw jako cel trzy czerwone obok siebie.',
    harder: 'Dotocz białą tak, by czerwona przesunęła się o mniej niż 15 cm.',
  },
  'figure-of-eight': {
    name: 'Ósemka',
    setup:
      'Czerwona blisko punktu czarnej po stronie żółtej, biała w polu D po stronie zielonej. Traf cienko w zewnętrzną stronę czerwonej.',
    success: 'Biała obiega trzy bandy i staje za linią bazy.',
    tips: [
      'Zbyt grube trafienie kieruje białą w stronę narożnej kieszeni.',
      'Zanim się pochylisz, wybierz punkt na trzeciej bandzie.',
    ],
    easier: 'Zaliczaj każdy powrót za środkowe kieszenie.',
    harder: 'Dostaw kolory i schowaj białą za jednym z nich.',
  },
  'two-cushion-escape': {
    name: 'Wyjście od dwóch band',
    setup:
      'Niebieska zasłania czerwoną stojącą tuż przed punktem czarnej. Zagraj od długiej, a potem od górnej bandy.',
    success: 'Biała po obu bandach trafia najpierw w czerwoną.',
    tips: [
      'Od drugiej bandy biała odchodzi równolegle do początkowego toru.',
      'Po pudle zmień punkt celowania, a siłę zostaw tę samą.',
    ],
    easier: 'Ustaw jako cel trzy czerwone obok siebie.',
    harder: 'Dotocz białą tak, by czerwona przesunęła się o mniej niż 15 cm.',
  },
  'swerve-escape': {
    name: 'Wyjście łukiem',
    setup:
      'Czerwona na punkcie różowej, zasłonięta przez niebieską. Biała 65 cm za niebieską. Celuj na lewo od niebieskiej, z prawą rotacją.',
    success: 'Biała omija niebieską łukiem i trafia w czerwoną.',
    tips: [
      'Unieś kij pod kątem około 30 stopni i uderz z góry w bok białej.',
      'Graj lekko: im mocniej uderzysz, tym później biała skręci.',
    ],
    easier: 'Przesuń czerwoną tak, by była tylko trochę zasłonięta.',
    harder: 'Przysuń białą na 30 cm od niebieskiej.',
  },
  'laying-a-snooker': {
    name: 'Stawianie snookera',
    setup:
      'Żółta, zielona i brązowa na punktach. Czerwona 25 cm na zewnątrz od żółtej, tuż za linią bazy, biała 45 cm za nią. Poślij czerwoną w górę stołu.',
    success: 'Biała odchodzi w bok za żółtą, a czerwona jest zasłonięta.',
    tips: [
      'Najpierw kontroluj białą: czerwona ma tylko odjechać daleko.',
      'Im bliżej żółtej stanie biała, tym mniej zostaje wyjść.',
    ],
    easier: 'Zaliczaj schowanie białej za dowolnym kolorem.',
    harder: 'Zostaw białą najwyżej o szerokość bili od żółtej.',
  },
};
