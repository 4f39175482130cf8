export * from './towns.js';
