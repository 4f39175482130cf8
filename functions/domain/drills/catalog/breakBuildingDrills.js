import {
  createRed,
  createRedsBetween,
  createRedTriangle,
  createSpottedBall,
  createSpottedColors,
} from '../ballGroups.js';
import { createPotLayout } from '../shotLayouts.js';
import { SPOTS, TABLE } from '../tableGeometry.js';

const TOP_CUSHION_CENTER = { x: TABLE.length, y: SPOTS.black.y };

/** Returns the reds of a line-up, starting from the top cushion. */
function createLineUp({ behindBlackCount, behindPinkCount, behindBlueCount }) {
  return [
    ...createRedsBetween(TOP_CUSHION_CENTER, SPOTS.black, behindBlackCount),
    ...createRedsBetween(SPOTS.black, SPOTS.pink, behindPinkCount),
    ...createRedsBetween(SPOTS.pink, SPOTS.blue, behindBlueCount),
  ];
}

/** The opening shot among the six colours: `reds[redIndex]` into the top left pocket. */
function createOpeningLayout(reds, redIndex, shot) {
  return createPotLayout({
    objectBall: reds[redIndex],
    otherBalls: [...reds.filter((_, index) => index !== redIndex), ...createSpottedColors()],
    pocket: 'topLeft',
    distance: 450,
    ...shot,
  });
}

const shortLineUp = createLineUp({ behindBlackCount: 0, behindPinkCount: 3, behindBlueCount: 4 });
const fullLineUp = createLineUp({ behindBlackCount: 2, behindPinkCount: 5, behindBlueCount: 8 });
const tLineUp = [
  ...createRedsBetween(SPOTS.black, SPOTS.pink, 5),
  ...createRedsBetween(SPOTS.pink, { x: SPOTS.pink.x, y: 200 }, 5),
  ...createRedsBetween(SPOTS.pink, { x: SPOTS.pink.x, y: TABLE.width - 200 }, 5),
];
const threeReds = [createRed(3020, 480), createRed(2980, 1130), createRed(2400, 1100)];
const fiveReds = createRedsBetween(SPOTS.black, SPOTS.pink, 5);

export const BREAK_BUILDING_DRILLS = [
  {
    id: 'two-reds-two-blacks',
    level: 'beginner',
    minutesPerAttempt: 2,
    targetAttempts: 6,
    targetRate: 0.3,
    harderDrillId: 'short-line-up',
    layout: createPotLayout({
      objectBall: createRed(SPOTS.black.x, 600),
      otherBalls: [createRed(SPOTS.black.x, 1178), createSpottedBall('black')],
      pocket: 'topLeft',
      cutAngle: 12,
      distance: 350,
      stroke: 'softScrew',
      rollLength: 140,
    }),
  },
  {
    id: 'short-line-up',
    level: 'beginner',
    minutesPerAttempt: 3,
    targetAttempts: 5,
    targetRate: 0.4,
    harderDrillId: 'line-up',
    layout: createOpeningLayout(shortLineUp, 0, { stroke: 'softScrew', rollLength: 250 }),
  },
  {
    id: 'clear-the-colours',
    level: 'club',
    minutesPerAttempt: 3,
    targetAttempts: 5,
    targetRate: 0.3,
    harderDrillId: 'three-reds-and-colours',
    layout: createPotLayout({
      objectBall: createSpottedBall('yellow'),
      otherBalls: createSpottedColors('yellow'),
      pocket: 'baulkRight',
      cutAngle: -4,
      distance: 420,
      stroke: 'softScrew',
      rollLength: 450,
    }),
  },
  {
    id: 'three-reds-and-colours',
    level: 'club',
    minutesPerAttempt: 5,
    targetAttempts: 4,
    targetRate: 0.25,
    harderDrillId: 'five-reds-five-blacks',
    layout: createOpeningLayout(threeReds, 0, { cutAngle: -15, stroke: 'stun', rollLength: 200 }),
  },
  {
    id: 'line-up',
    level: 'club',
    minutesPerAttempt: 6,
    targetAttempts: 5,
    targetRate: 0.4,
    harderDrillId: 't-line-up',
    layout: createOpeningLayout(fullLineUp, 2, { stroke: 'softScrew', rollLength: 250 }),
  },
  {
    id: 'five-reds-five-blacks',
    level: 'advanced',
    minutesPerAttempt: 4,
    targetAttempts: 5,
    targetRate: 0.4,
    harderDrillId: 't-line-up',
    layout: createOpeningLayout(fiveReds, 1, {
      cutAngle: -6,
      stroke: 'softScrew',
      rollLength: 260,
    }),
  },
  {
    id: 'splitting-the-pack',
    level: 'advanced',
    minutesPerAttempt: 5,
    targetAttempts: 4,
    targetRate: 0.35,
    harderDrillId: null,
    layout: createPotLayout({
      objectBall: createSpottedBall('blue'),
      otherBalls: [...createRedTriangle(), ...createSpottedColors('blue')],
      pocket: 'middleLeft',
      cutAngle: -35,
      distance: 480,
      stroke: 'stunRun',
      rollLength: 745,
    }),
  },
  {
    id: 't-line-up',
    level: 'advanced',
    minutesPerAttempt: 8,
    targetAttempts: 3,
    targetRate: 0.4,
    harderDrillId: null,
    layout: createOpeningLayout(tLineUp, 9, { cutAngle: -6, stroke: 'follow', rollLength: 250 }),
  },
];
