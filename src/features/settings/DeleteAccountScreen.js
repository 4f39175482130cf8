import { usePreventRemove } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { FormIntro } from '../auth/FormIntro.js';

import { ExportDataRow } from './ExportDataRow.js';
import { useDeleteAccount } from './useDeleteAccount.js';

const ICONS_BY_ITEM = {
  account: UserRound,
  training: CalendarDays,
  coach: MessageCircle,
  other: Trophy,
};

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { isEditor } = useProfile();
  const isOnline = useIsOnline();
  const { deleteAccount, isDeleting, failureMessage, identitySheet } = useDeleteAccount();
  // Leaving would hide a failure that needs a retry.
  usePreventRemove(isDeleting, () => {});

  const idleLabel = t(failureMessage ? 'common.retry' : 'settings.deletion.start');
  const footer = (
    <>
      <OfflineBanner message={t('settings.deletion.offline')} />
      {failureMessage && <Banner color="danger" message={failureMessage} />}
      <Button
        variant="danger"
        label={isDeleting ? t('settings.deletion.inProgress') : idleLabel}
        isLoading={isDeleting}
        isDisabled={!isOnline}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <Screen title={t('settings.deletion.title')} footer={footer}>
      <FormIntro title={t('settings.deletion.heading')} message={t('settings.deletion.message')} />
      <Card>
        {Object.entries(ICONS_BY_ITEM).map(([item, icon]) => (
          <Row key={item} gap="md">
            <Icon icon={icon} color="danger" />
            <Text>{t(`settings.deletion.items.${item}`)}</Text>
          </Row>
        ))}
      </Card>
      {isEditor && <Banner message={t('settings.deletion.editorNote')} />}
      <Card isList>
        <ExportDataRow />
      </Card>
      {identitySheet}
    </Screen>
  );
}
