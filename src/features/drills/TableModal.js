import X from 'lucide-react-native/icons/x';

import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { WindowModal } from '../../components/WindowModal.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/**
 * A full screen for an upright table, shown while mounted. It is a modal and not a route, so that
 * neither a scroll view nor the back swipe competes with dragging a ball.
 */
export function TableModal({ title, headerTrailing, footer, onClose, children }) {
  const { t } = useTranslation();
  const header = (
    <ScreenHeader
      title={title}
      trailing={headerTrailing}
      backIcon={X}
      backLabel={t('common.close')}
      onBack={onClose}
    />
  );
  return (
    <WindowModal label={title} onClose={onClose}>
      <Screen header={header} footer={footer} isScrollable={false}>
        {children}
      </Screen>
    </WindowModal>
  );
}
