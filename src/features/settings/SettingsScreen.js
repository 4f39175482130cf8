import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../services/ServicesContext.js';
import { useProfile } from '../../sync/useRecords.js';
import { Avatar } from '../home/Avatar.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const profile = useProfile();
  return (
    <Screen title={t('settings.title')}>
      <Card isList>
        <ListRow leading={<Avatar name={profile.displayName} />} title={profile.displayName} />
        <ListRow icon={Target} title={t(`common.levels.${profile.level}`)} />
        <ListRow
          icon={MapPin}
          title={profile.city}
          subtitle={t(`common.countries.${profile.country}`)}
        />
      </Card>
      <Button variant="secondary" label={t('settings.signOut')} onPress={auth.signOut} />
    </Screen>
  );
}
