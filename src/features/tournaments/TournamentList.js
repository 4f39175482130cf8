import { useMemo } from 'react';

import { SectionedList } from '../../components/SectionedList.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';

import { TournamentCard } from './TournamentCard.js';

function renderItem(tournament) {
  return <TournamentCard tournament={tournament} />;
}

/** A SectionedList of cards. `sections` are `{ title, tournaments }`. */
export function TournamentList({ sections, onRefresh, ...listProps }) {
  const refresh = usePullToRefresh(onRefresh);
  const cardSections = useMemo(
    () => sections.map(({ title, tournaments }) => ({ title, items: tournaments, renderItem })),
    [sections],
  );
  return <SectionedList sections={cardSections} refresh={refresh} {...listProps} />;
}
