import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `leading` replaces the icon, and `trailing` the chevron that a pressable row shows. */
export function ListRow({ icon, leading, title, subtitle, trailing, isDestructive, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const dangerColor = isDestructive ? 'danger' : undefined;
  const chevron = props.onPress && <Icon icon={ChevronRight} color="textSecondary" />;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconBadge icon={icon} color={dangerColor} /> : leading}
      <Column gap="none" isFlexible>
        <Text variant="strong" color={dangerColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
