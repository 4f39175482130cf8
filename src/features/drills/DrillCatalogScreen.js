import { useMemo } from 'react';

import { Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { BookmarkButton } from './BookmarkButton.js';
import { DrillList } from './DrillList.js';
import { useCatalogDrills, useGetDrill } from './useDrills.js';

export function DrillCatalogScreen() {
  const { t } = useTranslation();
  const catalogDrills = useCatalogDrills();
  const getDrill = useGetDrill();
  // A saved drill appears as the player has it, so that a row matches the screen that it opens.
  const drills = useMemo(
    () => catalogDrills.map(({ id }) => getDrill(id)),
    [catalogDrills, getDrill],
  );
  return (
    <Screen title={t('drills.catalogTitle')} isScrollable={false}>
      <DrillList drills={drills} hasLevelFilter Action={BookmarkButton} />
    </Screen>
  );
}
