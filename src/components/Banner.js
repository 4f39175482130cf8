import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline.js';
import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import { radii, spacing, tints } from '../theme/tokens.js';

import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** `color` is a key of `tints`. `action` is an optional `{ label, onPress }`. */
export function Banner({ message, icon = CircleAlert, color = 'warning', action }) {
  const hasIcon = !useIsTextLarge();
  return (
    <Column gap="none" style={[styles.banner, { backgroundColor: tints[color] }]}>
      <Row role="alert" aria-live="polite" accessible gap="md">
        {hasIcon && <Icon icon={icon} color={color} />}
        <Text variant="caption" color={color}>
          {message}
        </Text>
      </Row>
      {action && (
        <Button
          variant="link"
          isCompact
          style={[styles.action, hasIcon && styles.indented]}
          {...action}
        />
      )}
    </Column>
  );
}

/** Renders only while the phone is offline. */
export function OfflineBanner({ message }) {
  return useIsOnline() ? null : <Banner icon={CloudOff} message={message} />;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.input },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  indented: { marginLeft: 28 },
});
