import { createLibraryDrillFields, findCatalogDrill } from '@baulkline/domain';

import { getScopedId } from '../../src/sync/syncedCollections.js';

const SAVED_CATALOG_IDS = [
  'black-off-the-spot',
  'soft-screw',
  'figure-of-eight',
  'line-up',
  'straight-long-blue',
];

/** Returns records by collection: five saved catalogue drills and two of the player's own. */
export function createSampleDrills({ userId }) {
  const savedDrills = SAVED_CATALOG_IDS.map((catalogId) => ({
    ...createLibraryDrillFields(findCatalogDrill(catalogId), 'en'),
    id: getScopedId(userId, catalogId),
  }));
  const ownDrills = [
    {
      id: `${userId}-drill-pinks`,
      name: 'Pinks to the middle',
      description: 'Red to the corner, then pink to the middle. Both must drop.',
      category: 'potting',
      targetAttempts: 12,
      catalogId: null,
      balls: 'white 2500 1200;red 2950 1400;pink 2677 889;black 3245 889',
    },
    {
      id: `${userId}-drill-spider`,
      name: 'Cueing over a ball with the spider',
      description: '',
      category: 'cueball',
      targetAttempts: 10,
      catalogId: null,
      balls: null,
    },
  ];
  return { drills: [...savedDrills, ...ownDrills] };
}
