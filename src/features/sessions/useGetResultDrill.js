import { useGetDrill } from '../drills/useDrills.js';

/**
 * Returns a function from a result to its drill, in the current language. For a deleted drill it
 * returns the name and category that the result stored.
 */
export function useGetResultDrill() {
  const getDrill = useGetDrill();
  return ({ drillId, name, category }) =>
    getDrill(drillId) ?? { id: drillId, name, category, description: '', layout: null };
}
