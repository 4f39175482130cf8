import Database from 'lucide-react-native/icons/database';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { TopicCards } from './TopicCards.js';

const ICONS_BY_TOPIC = {
  stored: Database,
  location: LockKeyhole,
  ai: Sparkles,
  phone: Smartphone,
  control: ShieldCheck,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Text>{t('settings.privacy.summary')}</Text>
      <TopicCards keyPrefix="settings.privacy.sections" iconsByTopic={ICONS_BY_TOPIC} />
    </Screen>
  );
}
