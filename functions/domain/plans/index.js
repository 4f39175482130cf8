export * from './planDates.js';
export * from './planSchedule.js';
export * from './planSchemas.js';
export * from './planStatus.js';
