import { IconBadge } from '../../components/IconBadge.js';
import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';

export function FormIntro({ icon, color, title, message }) {
  return (
    <Column gap="sm">
      {icon && <IconBadge icon={icon} color={color} size={56} />}
      <Text role="heading" variant="display">
        {title}
      </Text>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}
