import { createRed, createRedsBetween, createSpottedBall } from '../ballGroups.js';
import { createPotLayout, createRollLayout } from '../shotLayouts.js';
import { BALL_RADIUS, SPOTS, TABLE } from '../tableGeometry.js';

const openReds = createRedsBetween(SPOTS.blue, SPOTS.black, 5);

export const POTTING_DRILLS = [
  {
    id: 'over-the-spots',
    level: 'beginner',
    minutesPerAttempt: 0.5,
    targetAttempts: 10,
    targetRate: 0.6,
    harderDrillId: 'straight-blue',
    layout: createRollLayout({
      cueBall: SPOTS.brown,
      aimPoint: SPOTS.black,
      rollLength: 2 * (TABLE.length - BALL_RADIUS - SPOTS.brown.x) - 160,
    }),
  },
  {
    id: 'straight-blue',
    level: 'beginner',
    minutesPerAttempt: 0.5,
    targetAttempts: 20,
    targetRate: 0.7,
    harderDrillId: 'half-ball-blue',
    layout: createPotLayout({
      objectBall: createSpottedBall('blue'),
      pocket: 'middleLeft',
      distance: 250,
      stroke: 'stun',
    }),
  },
  {
    id: 'open-reds',
    level: 'beginner',
    minutesPerAttempt: 0.5,
    targetAttempts: 20,
    targetRate: 0.6,
    harderDrillId: 'rest-pots',
    layout: createPotLayout({
      objectBall: openReds[3],
      otherBalls: openReds.filter((_, index) => index !== 3),
      pocket: 'topLeft',
      distance: 350,
    }),
  },
  {
    id: 'half-ball-blue',
    level: 'club',
    minutesPerAttempt: 0.5,
    targetAttempts: 20,
    targetRate: 0.6,
    harderDrillId: 'black-off-the-spot',
    layout: createPotLayout({
      objectBall: createSpottedBall('blue'),
      pocket: 'middleLeft',
      cutAngle: -30,
      distance: 450,
      rollLength: 550,
    }),
  },
  {
    id: 'black-off-the-spot',
    level: 'club',
    minutesPerAttempt: 0.5,
    targetAttempts: 20,
    targetRate: 0.65,
    harderDrillId: 'off-the-cushion',
    layout: createPotLayout({
      objectBall: createSpottedBall('black'),
      pocket: 'topLeft',
      cutAngle: -20,
      distance: 450,
      rollLength: 600,
    }),
  },
  {
    id: 'rest-pots',
    level: 'club',
    minutesPerAttempt: 0.75,
    targetAttempts: 15,
    targetRate: 0.55,
    harderDrillId: 'along-the-cushion',
    layout: createPotLayout({
      objectBall: createRed(SPOTS.pink.x, 400),
      pocket: 'topLeft',
      cutAngle: -15,
      distance: 500,
    }),
  },
  {
    id: 'off-the-cushion',
    level: 'advanced',
    minutesPerAttempt: 0.75,
    targetAttempts: 15,
    targetRate: 0.6,
    harderDrillId: 'along-the-cushion',
    layout: createPotLayout({
      objectBall: createSpottedBall('black'),
      pocket: 'topLeft',
      cueBall: { x: SPOTS.pink.x, y: TABLE.width - BALL_RADIUS },
      stroke: 'follow',
    }),
  },
  {
    id: 'along-the-cushion',
    level: 'advanced',
    minutesPerAttempt: 0.75,
    targetAttempts: 15,
    targetRate: 0.5,
    harderDrillId: null,
    layout: createPotLayout({
      objectBall: createRed(TABLE.length - BALL_RADIUS - 5, 500),
      pocket: 'topLeft',
      cutAngle: -22,
      distance: 550,
    }),
  },
];
