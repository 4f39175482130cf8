export const longGame = {
  'the-gate': {
    name: 'Bramka',
    setup:
      'Biała na punkcie brązowej. Dwie czerwone stoją po obu stronach punktu czarnej, w odstępie na trzy bile.',
    success: 'Biała przechodzi przez bramkę, nie dotykając czerwonych.',
    tips: [
      'Celuj w punkt na górnej bandzie, nie w samą lukę.',
      'Zostań w pozycji, dopóki biała nie minie bramki.',
    ],
    easier: 'Przenieś bramkę na punkt niebieskiej.',
    harder: 'Zwęź bramkę do dwóch bil.',
  },
  'red-across-the-middle': {
    name: 'Czerwone na środku stołu',
    setup:
      'Czerwona między środkowymi kieszeniami, biała 60 cm za nią, na wprost do dalekiego narożnika. Po każdym uderzeniu przesuń czerwoną.',
    success: 'Czerwona wpada do dalekiego narożnika.',
    tips: [
      'Graj ze średnią siłą: mocne uderzenie tylko powiększa błąd.',
      'Sprawdź, w którą stronę pudłujesz: powtarzalny błąd wskazuje na postawę.',
    ],
    easier: 'Przesuń obie bile o 50 cm bliżej kieszeni.',
    harder: 'Graj z linii bazy.',
  },
  'straight-long-blue': {
    name: 'Długa prosta niebieska',
    setup: 'Niebieska na swoim punkcie, biała na linii bazy, w linii z dalekim narożnikiem.',
    success: 'Niebieska wpada do kieszeni.',
    tips: [
      'Zrób pauzę na końcu zamachu, patrząc na niebieską.',
      'Jeśli biała staje i nie wiruje, kij szedł prosto.',
    ],
    easier: 'Przysuń białą na 60 cm od niebieskiej.',
    harder: 'Zagraj tak, by biała wpadła za niebieską.',
  },
  'long-straight-reds': {
    name: 'Długie proste czerwone',
    setup:
      'Pięć czerwonych w poprzek stołu, na wysokości różowej. Ustaw białą w bazie, możliwie na wprost do dalekiego narożnika.',
    success: 'Czerwona wpada do narożnika.',
    tips: [
      'Wchodź w pozycję z większej odległości za białą.',
      'Do każdej czerwonej używaj tej samej rutyny i tej samej siły.',
    ],
    easier: 'Graj z wysokości środkowych kieszeni.',
    harder: 'Zaliczaj tylko wbicia, po których biała staje w miejscu.',
  },
  'angled-long-red': {
    name: 'Długa czerwona pod kątem',
    setup:
      'Czerwona nieco przed różową, 50 cm od długiej bandy. Biała w polu D, pod kątem około trzech czwartych bili do narożnika.',
    success: 'Czerwona wpada do narożnika.',
    tips: [
      'Najpierw spójrz wzdłuż linii od czerwonej do kieszeni.',
      'W pozycji zaufaj wybranej linii. Jeśli wygląda źle, wstań.',
    ],
    easier: 'Przesuń czerwoną o 50 cm bliżej kieszeni.',
    harder: 'Ustaw kąt na pół bili.',
  },
  'shot-to-nothing': {
    name: 'Wbicie z asekuracją',
    setup:
      'Czerwona tuż za różową, 30 cm w stronę żółtej, biała w polu D. Zetnij czerwoną do narożnika.',
    success: 'Czerwona wpada, a biała wraca za linię bazy.',
    tips: [
      'Dobierz siłę pod odstawną, a potem graj na wbicie.',
      'Jeśli pudłować, to cienko: grube trafienie zostawia białą wśród czerwonych.',
    ],
    easier: 'Zaliczaj każdy powrót do bazy, także bez wbicia.',
    harder: 'Dostaw kolory i wyjdź na jeden z nich w bazie.',
  },
  'long-red-onto-black': {
    name: 'Długa czerwona z pozycją na czarną',
    setup:
      'Czarna na swoim punkcie. Czerwona 65 cm od górnego narożnika i 30 cm od długiej bandy, biała w polu D.',
    success: 'Czerwona wpada, a Ty masz czarną do wbicia.',
    tips: [
      'Uderz nisko: na tym dystansie rotacja wsteczna wygasa do stopu.',
      'Lepsza dłuższa czarna niż czerwona zagrana na siłę.',
    ],
    easier: 'Graj z wysokości środkowych kieszeni.',
    harder: 'Wbij także czarną.',
  },
  'long-screw-back': {
    name: 'Długa niebieska z cofką',
    setup:
      'Niebieska na swoim punkcie, biała na linii bazy, na wprost do dalekiego narożnika. Uderz jak najniżej.',
    success: 'Niebieska wpada, a biała cofa się co najmniej o 40 cm.',
    tips: [
      'Siła bierze się z rytmu, więc nie zaciskaj dłoni za wcześnie.',
      'Jeśli biała wraca krzywo, trafienie nie było pełne.',
    ],
    easier: 'Przysuń białą na 60 cm od niebieskiej.',
    harder: 'Cofnij białą do linii bazy.',
  },
};
