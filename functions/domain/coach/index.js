export * from './coachContext.js';
export * from './coachSchemas.js';
export * from './coachThreads.js';
export * from './injuryNotice.js';
export * from './isAboutInjury.js';
export * from './parseCoachReply.js';
