import { Modal } from 'react-native';

import { useIsMotionReduced } from '../hooks/useIsMotionReduced.js';

/** A modal over the whole window, shown while mounted. `onClose` handles Android's back button. */
export function WindowModal({ label, animationType = 'fade', onClose, children }) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
