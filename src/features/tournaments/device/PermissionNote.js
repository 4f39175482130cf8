import * as Linking from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { Banner } from '../../../components/Banner.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

const ICONS = { calendar: CalendarOff, push: BellOff };

/** Stands in for an action whose permission was refused. `serviceName` is "calendar" or "push". */
export function PermissionNote({ serviceName }) {
  const { t } = useTranslation();
  const openSettings = useToastAction(() => Linking.openSettings());
  return (
    <Banner
      icon={ICONS[serviceName]}
      color="textSecondary"
      message={t(`tournaments.permissions.${serviceName}.refused`)}
      action={{ label: t('tournaments.permissions.openSettings'), onPress: openSettings.run }}
    />
  );
}
