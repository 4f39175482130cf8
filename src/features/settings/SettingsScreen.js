import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeferredContent } from '../../components/DeferredContent.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useSignOut } from '../auth/useSignOut.js';
import { ReminderSettings } from '../tournaments/ReminderSettings.js';

import { AccountCard } from './AccountCard.js';
import { ExportDataRow } from './ExportDataRow.js';
import { PreferencesCard } from './PreferencesCard.js';
import { ProfileCard } from './ProfileCard.js';
import { SyncStatusRow } from './SyncStatusRow.js';

function LowerSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <Card isList>
        <SyncStatusRow />
        <ExportDataRow />
        <ListRow
          icon={UserRoundX}
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>

      <SectionTitle title={t('settings.sections.about')} />
      <Card isList>
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title={t('settings.credits.title')}
          subtitle={t('settings.version', { version: Constants.expoConfig?.version })}
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>

      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        isLoading={signOut.isPending}
        onPress={signOut.run}
      />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />

      <SectionTitle title={t('settings.sections.account')} />
      <AccountCard />

      <SectionTitle title={t('settings.sections.notifications')} />
      <ReminderSettings />

      <SectionTitle title={t('settings.sections.preferences')} />
      <PreferencesCard />

      <DeferredContent>
        <LowerSections />
      </DeferredContent>
    </Screen>
  );
}
