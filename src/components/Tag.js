import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tints } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** A read-only pill. `color` is a key of `tints`. */
export const Tag = memo(function Tag({ label, icon, color = 'accent' }) {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tints[color] }]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
