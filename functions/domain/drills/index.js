export * from './ballList.js';
export * from './ballPlacement.js';
export * from './drillCatalog.js';
export * from './drillFormSchema.js';
export * from './filterDrills.js';
export * from './libraryDrill.js';
export * from './shotContact.js';
export * from './tableGeometry.js';
export { getDirection, getDistance, rotateVector, translatePoint } from './vectors.js';
