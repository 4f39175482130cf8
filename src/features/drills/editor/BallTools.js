import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { IconButton } from '../../../components/IconButton.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

const ICONS_BY_DIRECTION = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };

/** Buttons that do all that dragging does, for screen readers and for fine adjustment. */
export function BallTools({ state: { balls, selectedIndex, history }, onAction }) {
  const { t } = useTranslation();
  const hasSelection = selectedIndex !== null;
  const tools = [
    {
      icon: Crosshair,
      label: t('drills.editor.selectNext'),
      isDisabled: balls.length === 0,
      action: { type: 'selectNext' },
    },
    ...Object.entries(ICONS_BY_DIRECTION).map(([direction, icon]) => ({
      icon,
      label: t(`drills.editor.moves.${direction}`),
      isDisabled: !hasSelection,
      action: { type: 'step', direction },
    })),
    {
      icon: Eraser,
      label: t('drills.editor.removeBall'),
      isDisabled: !hasSelection,
      action: { type: 'remove' },
    },
    {
      icon: Undo2,
      label: t('common.undo'),
      isDisabled: history.length === 0,
      action: { type: 'undo' },
    },
  ];
  return tools.map(({ action, ...button }) => (
    <IconButton
      key={button.label}
      isFilled
      size={20}
      onPress={() => onAction(action)}
      {...button}
    />
  ));
}
