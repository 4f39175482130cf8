import { POCKETS, SPOTS } from './tableGeometry.js';

/** Model-written drills. Stored results and plans refer to `id`, so an id never changes. */
export const DRILL_CATALOG = [
  {
    id: 'straight-blue',
    category: 'potting',
    level: 'beginner',
    minutesPerAttempt: 0.5,
    layout: {
      balls: [
        { color: 'white', x: 1784.5, y: 1189 },
        { color: 'blue', ...SPOTS.blue },
      ],
      cueBallPath: [
        { x: 1784.5, y: 1189 },
        { x: 1784.5, y: 941.5 },
      ],
      objectBallPath: [SPOTS.blue, POCKETS.middleLeft],
      pocket: 'middleLeft',
    },
    text: {
      en: {
        name: 'Straight blue',
        setup: 'Blue on its spot, with the white 30 cm behind it in line with a middle pocket.',
        success: 'The blue drops.',
      },
      pl: {
        name: 'Prosta niebieska',
        setup: 'Niebieska na swoim punkcie, biała 30 cm za nią, w linii ze środkową kieszenią.',
        success: 'Niebieska wpada do kieszeni.',
      },
    },
  },
  {
    id: 'black-off-the-spot',
    category: 'potting',
    level: 'club',
    minutesPerAttempt: 0.5,
    layout: {
      balls: [
        { color: 'white', x: 2950, y: 1330 },
        { color: 'black', ...SPOTS.black },
      ],
      cueBallPath: [
        { x: 2950, y: 1330 },
        { x: 3227, y: 938 },
      ],
      objectBallPath: [SPOTS.black, POCKETS.topLeft],
      pocket: 'topLeft',
    },
    text: {
      en: {
        name: 'Black off the spot',
        setup: 'Black on its spot. Move the white to a new angle after each shot.',
        success: 'The black drops.',
      },
      pl: {
        name: 'Czarna z punktu',
        setup: 'Czarna na swoim punkcie. Po każdym uderzeniu ustaw białą pod innym kątem.',
        success: 'Czarna wpada do kieszeni.',
      },
    },
  },
  {
    id: 'stun',
    category: 'cueball',
    level: 'beginner',
    minutesPerAttempt: 0.5,
    layout: {
      balls: [
        { color: 'white', x: 1784.5, y: 489 },
        { color: 'blue', ...SPOTS.blue },
      ],
      cueBallPath: [
        { x: 1784.5, y: 489 },
        { x: 1784.5, y: 836.5 },
      ],
      objectBallPath: [SPOTS.blue, POCKETS.middleRight],
      pocket: 'middleRight',
    },
    text: {
      en: {
        name: 'Stun',
        setup: 'A straight blue to the middle, struck just below centre.',
        success: 'The blue drops and the white stops dead.',
      },
      pl: {
        name: 'Stop',
        setup: 'Prosta niebieska do środkowej kieszeni, uderzona tuż pod środkiem białej.',
        success: 'Niebieska wpada, a biała staje w miejscu.',
      },
    },
  },
  {
    id: 'soft-screw',
    category: 'cueball',
    level: 'club',
    minutesPerAttempt: 0.5,
    layout: {
      balls: [
        { color: 'white', x: 1784.5, y: 1189 },
        { color: 'blue', ...SPOTS.blue },
      ],
      cueBallPath: [
        { x: 1784.5, y: 1189 },
        { x: 1784.5, y: 941.5 },
        { x: 1784.5, y: 1300 },
      ],
      objectBallPath: [SPOTS.blue, POCKETS.middleLeft],
      pocket: 'middleLeft',
    },
    text: {
      en: {
        name: 'Soft screw',
        setup: 'A straight blue to the middle, struck low and smoothly.',
        success: 'The blue drops and the white comes back 30 cm.',
      },
      pl: {
        name: 'Lekka cofka',
        setup: 'Prosta niebieska do środkowej kieszeni, uderzona nisko i płynnie.',
        success: 'Niebieska wpada, a biała cofa się o 30 cm.',
      },
    },
  },
  {
    id: 'thin-return',
    category: 'safety',
    level: 'beginner',
    minutesPerAttempt: 0.75,
    layout: {
      balls: [
        { color: 'white', x: 620, y: 1050 },
        { color: 'red', x: 2680, y: 1100 },
      ],
      cueBallPath: [
        { x: 620, y: 1050 },
        { x: 2668, y: 1151 },
        { x: 3543, y: 1390 },
        { x: 2100, y: 1752 },
        { x: 300, y: 1300 },
      ],
    },
    text: {
      en: {
        name: 'Thin return',
        setup: 'A red level with the pink and the white in the D. Clip the red thinly.',
        success: 'You hit the red and the white returns behind the baulk line.',
      },
      pl: {
        name: 'Cienki powrót',
        setup: 'Czerwona na wysokości różowej, biała w polu D. Traf czerwoną cienko.',
        success: 'Trafiasz czerwoną, a biała wraca za linię bazy.',
      },
    },
  },
  {
    id: 'one-cushion-escape',
    category: 'safety',
    level: 'club',
    minutesPerAttempt: 1,
    layout: {
      balls: [
        { color: 'white', x: 1200, y: 889 },
        { color: 'blue', ...SPOTS.blue },
        { color: 'red', x: 2369, y: 889 },
      ],
      cueBallPath: [
        { x: 1200, y: 889 },
        { x: 1784.5, y: 26.25 },
        { x: 2339.5, y: 845.5 },
      ],
    },
    text: {
      en: {
        name: 'One-cushion escape',
        setup: 'The blue hides a red from the white. Play off the side cushion.',
        success: 'The white hits the red first.',
      },
      pl: {
        name: 'Wyjście od jednej bandy',
        setup: 'Niebieska zasłania czerwoną. Zagraj od długiej bandy.',
        success: 'Biała trafia najpierw w czerwoną.',
      },
    },
  },
  {
    id: 'two-reds-two-blacks',
    category: 'breakbuilding',
    level: 'beginner',
    minutesPerAttempt: 2,
    layout: {
      balls: [
        { color: 'white', x: 2950, y: 850 },
        { color: 'red', x: 3245, y: 600 },
        { color: 'red', x: 3245, y: 1178 },
        { color: 'black', ...SPOTS.black },
      ],
      cueBallPath: [
        { x: 2950, y: 850 },
        { x: 3220, y: 646 },
      ],
      objectBallPath: [{ x: 3245, y: 600 }, POCKETS.topLeft],
      pocket: 'topLeft',
    },
    text: {
      en: {
        name: 'Two reds, two blacks',
        setup: 'Black on its spot, with a red on each side of it.',
        success: 'A break of 16.',
      },
      pl: {
        name: 'Dwie czerwone, dwie czarne',
        setup: 'Czarna na swoim punkcie, po jednej czerwonej z każdej strony.',
        success: 'Brejk 16 punktów.',
      },
    },
  },
  {
    id: 'clear-the-colours',
    category: 'breakbuilding',
    level: 'club',
    minutesPerAttempt: 3,
    layout: {
      balls: [
        { color: 'white', x: 1050, y: 950 },
        ...Object.entries(SPOTS).map(([color, spot]) => ({ color, ...spot })),
      ],
      cueBallPath: [
        { x: 1050, y: 950 },
        { x: 778, y: 1148 },
      ],
      objectBallPath: [SPOTS.yellow, POCKETS.baulkRight],
      pocket: 'baulkRight',
    },
    text: {
      en: {
        name: 'Clearing the colours',
        setup: 'All six colours on their spots. Place the white for the yellow.',
        success: 'Yellow to black in order, for 27.',
      },
      pl: {
        name: 'Czyszczenie kolorów',
        setup: 'Sześć kolorów na swoich punktach. Ustaw białą do żółtej.',
        success: 'Od żółtej do czarnej po kolei, czyli 27 punktów.',
      },
    },
  },
  {
    id: 'red-across-the-middle',
    category: 'longgame',
    level: 'beginner',
    minutesPerAttempt: 0.75,
    layout: {
      balls: [
        { color: 'white', x: 1200, y: 797 },
        { color: 'red', x: 1784.5, y: 600 },
      ],
      cueBallPath: [
        { x: 1200, y: 797 },
        { x: 1735, y: 617 },
      ],
      objectBallPath: [{ x: 1784.5, y: 600 }, POCKETS.topLeft],
      pocket: 'topLeft',
    },
    text: {
      en: {
        name: 'Reds across the middle',
        setup: 'A red between the middle pockets, with the white straight behind it.',
        success: 'The red drops in the far corner.',
      },
      pl: {
        name: 'Czerwone na środku stołu',
        setup: 'Czerwona między środkowymi kieszeniami, biała prosto za nią.',
        success: 'Czerwona wpada do dalekiego narożnika.',
      },
    },
  },
  {
    id: 'straight-long-blue',
    category: 'longgame',
    level: 'club',
    minutesPerAttempt: 0.75,
    layout: {
      balls: [
        { color: 'white', x: 737, y: 367 },
        { color: 'blue', ...SPOTS.blue },
      ],
      cueBallPath: [
        { x: 737, y: 367 },
        { x: 1737.5, y: 865.5 },
      ],
      objectBallPath: [SPOTS.blue, POCKETS.topRight],
      pocket: 'topRight',
    },
    text: {
      en: {
        name: 'Straight long blue',
        setup: 'Blue on its spot and the white on the baulk line, in line with a far corner.',
        success: 'The blue drops.',
      },
      pl: {
        name: 'Długa prosta niebieska',
        setup: 'Niebieska na swoim punkcie, biała na linii bazy, w linii z dalekim narożnikiem.',
        success: 'Niebieska wpada do kieszeni.',
      },
    },
  },
];

const drillsById = new Map(DRILL_CATALOG.map((drill) => [drill.id, drill]));

export function findCatalogDrill(catalogId) {
  return drillsById.get(catalogId) ?? null;
}
