export const breakBuilding = {
  'two-reds-two-blacks': {
    name: 'Dwie czerwone, dwie czarne',
    setup:
      'Czarna na swoim punkcie, po jednej czerwonej 30 cm z każdej strony. Ustaw białą do pierwszej czerwonej.',
    success: 'Czerwona, czarna, czerwona, czarna, czyli brejk 16 punktów.',
    tips: [
      'Przed każdym wbiciem zdecyduj, gdzie ma stanąć biała.',
      'Zostawiaj lekki kąt na czarną, żeby móc poprowadzić białą.',
    ],
    easier: 'Raz w każdym podejściu przestaw białą ręką.',
    harder: 'Dostaw trzecią czerwoną między punktami czarnej i różowej.',
  },
  'short-line-up': {
    name: 'Krótka linia',
    setup:
      'Kolory na swoich punktach. Siedem czerwonych na linii środkowej: trzy między czarną a różową, cztery między różową a niebieską. Na początek ustaw białą ręką.',
    success: 'Brejk co najmniej 15 punktów.',
    tips: [
      'Wybieraj najłatwiejszy kolor, nie najdroższy.',
      'Graj na obszar, z którego masz kilka czerwonych do wyboru.',
    ],
    easier: 'Celuj w trzy wbicia z rzędu.',
    harder: 'Celuj w brejk 25 punktów.',
  },
  'clear-the-colours': {
    name: 'Czyszczenie kolorów',
    setup: 'Sześć kolorów na swoich punktach. Ustaw białą do żółtej.',
    success: 'Od żółtej do czarnej po kolei, czyli 27 punktów.',
    tips: [
      'Kluczowe jest przejście z brązowej na niebieską: stań od strony bazy.',
      'Myśl o dwie bile naprzód, bo każdy kąt przygotowuje następny.',
    ],
    easier: 'Wbij tylko niebieską, różową i czarną.',
    harder: 'Wyczyść kolory tak, by biała nie dotknęła bandy.',
  },
  'three-reds-and-colours': {
    name: 'Trzy czerwone i kolory',
    setup:
      'Kolory na swoich punktach, trzy czerwone luźno wokół różowej i czarnej. Na początek ustaw białą ręką.',
    success: 'Czyścisz stół: trzy czerwone z kolorami, potem od żółtej do czarnej.',
    tips: [
      'Ustal kolejność czerwonych przed pierwszym uderzeniem.',
      'Po ostatniej czerwonej graj niebieską, bo z niej najłatwiej dojść do żółtej.',
    ],
    easier: 'Zacznij z jedną czerwoną.',
    harder: 'Zacznij z pięcioma czerwonymi.',
  },
  'line-up': {
    name: 'Linia',
    setup:
      'Kolory na swoich punktach. Piętnaście czerwonych na linii środkowej: dwie za czarną, pięć między czarną a różową, osiem między różową a niebieską.',
    success: 'Brejk co najmniej 30 punktów.',
    tips: [
      'Najpierw wbij czerwone przy czarnej, żeby zrobić sobie miejsce.',
      'Graj krótkie stopy i cofki, trzymając białą z dala od band.',
      'Po pudle sprawdź, które wcześniejsze uderzenie zepsuło pozycję.',
    ],
    easier: 'Celuj w brejk 20 punktów.',
    harder: 'Celuj w 50 punktów bez trącania innych bil.',
  },
  'five-reds-five-blacks': {
    name: 'Pięć czerwonych, pięć czarnych',
    setup:
      'Kolory na swoich punktach, pięć czerwonych w linii między czarną a różową. Po każdej czerwonej graj tylko czarną.',
    success: 'Pięć czerwonych i pięć czarnych, czyli brejk 40 punktów.',
    tips: [
      'Nigdy nie stawaj na wprost do czarnej.',
      'Idź od czarnej w stronę różowej, żeby każda czerwona otwierała drogę.',
    ],
    easier: 'Dopuść jedną różową w każdym podejściu.',
    harder: 'Wyczyść potem kolory, na 67 punktów.',
  },
  'splitting-the-pack': {
    name: 'Otwieranie czerwonych',
    setup:
      'Pełny trójkąt i kolory. Biała 50 cm od niebieskiej, od strony bazy, pod kątem około pół bili. Wbij niebieską i poślij białą w różową.',
    success: 'Czerwone się rozchodzą, a Ty budujesz brejk co najmniej 30 punktów.',
    tips: [
      'Traf różową w pełni, inaczej biała ześlizgnie się w stronę narożnika.',
      'Wbicie jest najważniejsze: dodawaj siły tylko dopóty, dopóki głowa się nie rusza.',
    ],
    easier: 'Zaliczaj każde otwarcie, po którym masz czerwoną do wbicia.',
    harder: 'Celuj w brejk 50 punktów.',
  },
  't-line-up': {
    name: 'Litera T',
    setup:
      'Kolory na swoich punktach. Po pięć czerwonych w rzędzie z każdej strony różowej i pięć między różową a czarną.',
    success: 'Brejk co najmniej 50 punktów.',
    tips: [
      'Zbieraj rzędy od zewnętrznych końców.',
      'Trzymaj białą po stronie czarnej i przechodź przez rząd tylko luką.',
    ],
    easier: 'Ustaw po trzy czerwone w każdym ramieniu.',
    harder: 'Wyczyść cały stół.',
  },
};
