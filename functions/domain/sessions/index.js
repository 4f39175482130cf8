export * from './sessionSchema.js';
