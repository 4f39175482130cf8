import ChartLine from 'lucide-react-native/icons/chart-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const DETAIL_ICONS = { sent: ChartLine, notSent: EyeOff, accuracy: Sparkles };

export function ConsentDetails() {
  const { t } = useTranslation();
  return (
    <View>
      {Object.entries(DETAIL_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`ai.consentDetails.${name}.title`)}
          subtitle={t(`ai.consentDetails.${name}.message`)}
        />
      ))}
    </View>
  );
}
