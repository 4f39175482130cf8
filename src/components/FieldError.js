import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function FieldError({ message }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" accessible align="flex-start">
      <Icon icon={CircleAlert} size={17} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
