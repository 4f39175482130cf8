import { Text } from '../../components/Text.js';

export function CardTitle({ title }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {title}
    </Text>
  );
}
