import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';

import { Column } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

import { TopicCards } from './TopicCards.js';

const ICONS_BY_TOPIC = { content: Sparkles, towns: MapPin, fonts: Type, icons: Shapes };

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')}>
      <Column style={{ marginBottom: spacing.md }}>
        <Logo />
      </Column>
      <TopicCards keyPrefix="settings.credits.sections" iconsByTopic={ICONS_BY_TOPIC} />
    </Screen>
  );
}
