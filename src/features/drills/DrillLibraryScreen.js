import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';

import { DrillList } from './DrillList.js';
import { useLibraryDrills } from './useDrills.js';

export function DrillLibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const drills = useLibraryDrills();
  const refresh = usePullToRefresh();
  const browseCatalog = {
    label: t('drills.browseCatalog'),
    icon: LayoutGrid,
    onPress: () => navigation.navigate('DrillCatalog'),
  };
  const newDrill = {
    label: t('drills.newDrill'),
    icon: Plus,
    onPress: () => navigation.navigate('DrillForm'),
  };

  if (drills.length === 0) {
    return (
      <Screen
        title={t('drills.libraryTitle')}
        refresh={refresh}
        footer={<Button variant="secondary" {...newDrill} />}
      >
        <EmptyState
          title={t('drills.emptyTitle')}
          message={t('drills.emptyMessage')}
          action={browseCatalog}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('drills.libraryTitle')}
      headerTrailing={<IconButton {...browseCatalog} />}
      isScrollable={false}
      footer={<Button {...newDrill} />}
    >
      <DrillList drills={drills} refresh={refresh} />
    </Screen>
  );
}
