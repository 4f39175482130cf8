import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';

import { Card } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { SessionRow } from './SessionRow.js';

const MAX_ROW_COUNT = 5;

/** The newest of the period's `sessions`, and the way to the whole history. */
export function RecentSessions({ sessions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalCount = useLoggedSessions().length;
  return (
    <Column gap="sm">
      <SectionTitle title={t('progress.history')} />
      {sessions.slice(0, MAX_ROW_COUNT).map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      <Card isList>
        <ListRow
          icon={History}
          title={t('progress.allSessions')}
          subtitle={t('progress.sessionCount', { count: totalCount })}
          onPress={() => navigation.navigate('SessionHistory')}
        />
      </Card>
    </Column>
  );
}
