export * from './calculateTownDistance.js';
export * from './towns.js';
