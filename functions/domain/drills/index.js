export * from './drillCatalog.js';
export * from './libraryDrill.js';
export * from './tableGeometry.js';
