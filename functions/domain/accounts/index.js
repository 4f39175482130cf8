export * from './accountSchemas.js';
