export * from './accountSchemas.js';
export * from './inferCityCountry.js';
export * from './userCollections.js';
