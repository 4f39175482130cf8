// Each export is named after its category in CATEGORIES.
export { breakBuilding as breakbuilding } from './breakBuilding.js';
export { cueBall as cueball } from './cueBall.js';
export { longGame as longgame } from './longGame.js';
export { potting } from './potting.js';
export { safety } from './safety.js';
