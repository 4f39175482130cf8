export const potting = {
  'over-the-spots': {
    name: 'Przez punkty',
    setup:
      'Biała na punkcie brązowej, stół pusty. Zagraj ją środkiem do górnej bandy i zostań w pozycji.',
    success: 'Biała wraca do końcówki kija z dokładnością do jednej bili.',
    tips: [
      'Jeśli biała zbacza w drodze powrotnej, uderzasz z rotacją boczną.',
      'Zacznij wolno i dodawaj siły dopiero wtedy, gdy trzymasz linię.',
    ],
    easier: 'Graj z punktu niebieskiej.',
    harder: 'Uderz tak, by biała pokonała cztery długości stołu.',
  },
  'straight-blue': {
    name: 'Prosta niebieska',
    setup: 'Niebieska na swoim punkcie, biała 30 cm za nią, w linii ze środkową kieszenią.',
    success: 'Niebieska wpada, a biała zostaje na stole.',
    tips: [
      'Ustaw się na linii uderzenia, zanim się pochylisz.',
      'Nie ruszaj głową, dopóki niebieska nie wpadnie.',
      'Uderz tuż pod środkiem, żeby biała nie wpadła za nią.',
    ],
    easier: 'Przesuń obie bile o 30 cm bliżej kieszeni.',
    harder: 'Odsuń białą na 60 cm.',
  },
  'open-reds': {
    name: 'Otwarte czerwone',
    setup:
      'Pięć czerwonych na linii środkowej, między punktami niebieskiej i czarnej. Do każdej ustaw białą ręką.',
    success: 'Czerwona wpada do wybranej kieszeni.',
    tips: [
      'Przed każdym uderzeniem wskaż kieszeń.',
      'W chwili uderzenia patrz na czerwoną, nie na białą.',
    ],
    easier: 'Ustawiaj każde wbicie idealnie na wprost.',
    harder: 'Graj każdą czerwoną z miejsca, w którym stanie biała.',
  },
  'half-ball-blue': {
    name: 'Niebieska na pół bili',
    setup:
      'Niebieska na swoim punkcie, biała 50 cm od niej, pod kątem na pół bili do środkowej kieszeni. Co pięć uderzeń zmieniaj stronę.',
    success: 'Niebieska wpada do kieszeni.',
    tips: [
      'Celuj środkiem białej w zewnętrzną krawędź niebieskiej.',
      'Obserwuj tor białej: ten sam kąt wraca w każdym frejmie.',
    ],
    easier: 'Ustaw kąt na trzy czwarte bili.',
    harder: 'Ustaw kąt na ćwierć bili.',
  },
  'black-off-the-spot': {
    name: 'Czarna z punktu',
    setup:
      'Czarna na swoim punkcie, biała około 50 cm od niej. Po każdym uderzeniu ustaw białą pod innym kątem.',
    success: 'Czarna wpada do kieszeni.',
    tips: [
      'Znajdź kąt wbicia jeszcze na stojąco.',
      'Graj do obu narożników i sprawdź, z której strony częściej pudłujesz.',
    ],
    easier: 'Ustawiaj białą prawie na wprost.',
    harder: 'Graj każdą czarną z miejsca, w którym stanie biała.',
  },
  'rest-pots': {
    name: 'Wbicia z krzyżaka',
    setup:
      'Czerwona na wysokości różowej, 40 cm od długiej bandy, biała 55 cm za nią. Każde uderzenie graj z krzyżaka.',
    success: 'Czerwona wpada do narożnika.',
    tips: [
      'Wolną ręką dociśnij krzyżak do stołu.',
      'Trzymaj łokieć z boku i prowadź kij samym przedramieniem.',
    ],
    easier: 'Ustaw wbicie na wprost, z białą w odległości 30 cm.',
    harder: 'Wbij czerwoną i cofnij białą o 30 cm.',
  },
  'off-the-cushion': {
    name: 'Biała spod bandy',
    setup: 'Czarna na swoim punkcie. Biała dotyka długiej bandy na wysokości różowej.',
    success: 'Czarna wpada do dalszego narożnika.',
    tips: [
      'Skróć chwyt i zamach.',
      'Trzymaj kij tak poziomo, jak pozwala banda.',
      'Uderzaj w pionową oś białej: rotacja boczna zakrzywi jej tor.',
    ],
    easier: 'Odsuń białą 5 cm od bandy.',
    harder: 'Przesuń białą wzdłuż bandy o 30 cm w stronę środkowej kieszeni.',
  },
  'along-the-cushion': {
    name: 'Wzdłuż bandy',
    setup:
      'Czerwona prawie dotyka górnej bandy, 50 cm od narożnika. Biała stoi 60 cm od niej i 25 cm od bandy.',
    success: 'Czerwona toczy się wzdłuż bandy i wpada.',
    tips: [
      'Graj tak, by bila ledwie doszła do kieszeni: szybka odbije się od jej rogów.',
      'Nie dodawaj rotacji bocznej, dopóki nie wbijasz bez niej.',
    ],
    easier: 'Ustaw czerwoną 25 cm od narożnika.',
    harder: 'Ustaw czerwoną za punktem czarnej.',
  },
};
