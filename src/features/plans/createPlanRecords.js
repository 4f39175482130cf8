import { createLibraryDrillFields, findCatalogDrill } from '@baulkline/domain';

import { getScopedId } from '../../sync/syncedCollections.js';

/** Returns the `{ plan, sessions, drills }` records that store a generated plan under `draft.id`. */
export function createPlanRecords({ userId, language, draft }) {
  const { id, title, startDate, lengthDays, targetDate, sessionsPerWeek, focus } = draft;
  const catalogIds = new Set(
    draft.sessions.flatMap(({ drills }) => drills.map(({ catalogId }) => catalogId)),
  );
  return {
    plan: {
      id,
      title,
      startDate,
      lengthDays,
      targetDate,
      sessionsPerWeek,
      focus,
      status: 'active',
    },
    sessions: draft.sessions.map((session) => ({
      ...session,
      id: `${id}-${session.dayIndex}`,
      planId: id,
      status: 'pending',
      loggedSessionId: null,
    })),
    drills: [...catalogIds].map((catalogId) => ({
      ...createLibraryDrillFields(findCatalogDrill(catalogId), language),
      id: getScopedId(userId, catalogId),
    })),
  };
}
