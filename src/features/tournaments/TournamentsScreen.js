import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { TabNotices, TabScreen } from '../home/TabScreen.js';

import { SavedTournamentList } from './saved/SavedTournamentList.js';
import { SearchFiltersProvider } from './search/SearchFiltersProvider.js';
import { TournamentSearch } from './search/TournamentSearch.js';

const VIEWS = ['find', 'saved'];

/** Route params: an optional `{ view }`, "find" or "saved". */
export function TournamentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isEditor } = useProfile();
  const view = route.params?.view ?? 'find';
  const setView = (nextView) => navigation.setParams({ view: nextView });

  const header = (
    <>
      <TabNotices />
      {isEditor && (
        <Card isList>
          <ListRow
            icon={ClipboardList}
            label={t('tournaments.myListings')}
            title={t('tournaments.myListings')}
            subtitle={t('tournaments.myListingsHint')}
            onPress={() => navigation.navigate('MyListings')}
          />
        </Card>
      )}
      <SegmentedControl
        label={t('tournaments.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`tournaments.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <TabScreen title={t('tournaments.title')} isScrollable={false}>
      <SearchFiltersProvider>
        {view === 'find' ? (
          <TournamentSearch header={header} />
        ) : (
          <SavedTournamentList header={header} onFind={() => setView('find')} />
        )}
      </SearchFiltersProvider>
    </TabScreen>
  );
}
