export * from './accountSchemas.js';
export * from './userCollections.js';
