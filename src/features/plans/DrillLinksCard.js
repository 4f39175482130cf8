import { DRILL_CATALOG } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecords } from '../../sync/useRecords.js';

export function DrillLinksCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedCount = useRecords('drills').length;
  return (
    <Card isList>
      <ListRow
        icon={Library}
        title={t('plans.list.library')}
        subtitle={
          savedCount === 0
            ? t('plans.list.libraryEmpty')
            : t('plans.list.libraryCount', { count: savedCount })
        }
        onPress={() => navigation.navigate('DrillLibrary')}
      />
      <ListRow
        icon={LayoutGrid}
        title={t('plans.list.catalog')}
        subtitle={t('plans.list.catalogCount', { count: DRILL_CATALOG.length })}
        onPress={() => navigation.navigate('DrillCatalog')}
      />
    </Card>
  );
}
