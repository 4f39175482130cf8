export * from './breathing.js';
export * from './checkIns.js';
export * from './checklist.js';
export * from './pepTalkRequestSchema.js';
