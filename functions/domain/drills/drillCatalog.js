import { BREAK_BUILDING_DRILLS } from './catalog/breakBuildingDrills.js';
import { CUE_BALL_DRILLS } from './catalog/cueBallDrills.js';
import * as en from './catalog/en/index.js';
import { LONG_GAME_DRILLS } from './catalog/longGameDrills.js';
import * as pl from './catalog/pl/index.js';
import { POTTING_DRILLS } from './catalog/pottingDrills.js';
import { SAFETY_DRILLS } from './catalog/safetyDrills.js';

const DRILLS_BY_CATEGORY = {
  potting: POTTING_DRILLS,
  cueball: CUE_BALL_DRILLS,
  safety: SAFETY_DRILLS,
  breakbuilding: BREAK_BUILDING_DRILLS,
  longgame: LONG_GAME_DRILLS,
};

/**
 * Model-written drills, by category and then by level. docs/drills.md describes an entry.
 * Stored results and plans refer to `id`, so an id never changes.
 */
export const DRILL_CATALOG = Object.entries(DRILLS_BY_CATEGORY).flatMap(([category, drills]) =>
  drills.map((drill) => ({
    ...drill,
    category,
    text: { en: en[category][drill.id], pl: pl[category][drill.id] },
  })),
);

const drillsById = new Map(DRILL_CATALOG.map((drill) => [drill.id, drill]));

export function findCatalogDrill(catalogId) {
  return drillsById.get(catalogId) ?? null;
}
