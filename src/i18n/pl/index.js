// The Polish strings are model-written.
export * from './ai.js';
export * from './auth.js';
export * from './coach.js';
export * from './common.js';
export * from './home.js';
export * from './onboarding.js';
export * from './plans.js';
export * from './progress.js';
export * from './sessions.js';
export * from './settings.js';
export * from './drills.js';
export * from './tournaments.js';
export * from './listings.js';
export * from './mindset.js';
