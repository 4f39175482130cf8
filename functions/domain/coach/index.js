export * from './coachSchemas.js';
