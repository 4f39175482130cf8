import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useBreathingHapticsSetting } from './useBreathingCues.js';

function HapticsSwitch() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useBreathingHapticsSetting();
  return (
    <IconButton
      role="switch"
      aria-checked={isEnabled}
      label={t('mindset.breathing.haptics')}
      icon={isEnabled ? Vibrate : VibrateOff}
      color={isEnabled ? 'textPrimary' : 'textSecondary'}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}

/** The Screen that the set-up, the run and its summary share. */
export function BreathingLayout({ pattern, footer, children }) {
  const { t } = useTranslation();
  const header = (
    <ScreenHeader
      title={t(`mindset.breathing.patterns.${pattern}.name`)}
      backIcon={X}
      backLabel={t('common.close')}
      trailing={<HapticsSwitch />}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
