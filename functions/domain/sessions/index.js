export * from './breakSequence.js';
export * from './formResult.js';
export * from './sessionDraft.js';
export * from './sessionHistory.js';
export * from './sessionSchema.js';
export * from './sessionValues.js';
