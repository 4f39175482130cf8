import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, spacing } from '../../theme/tokens.js';

import { PlannedDrillRows } from './PlannedDrillRows.js';

export function PreviewSessionCard({ date, session, isRemovable, isLocked, onSwap, onRemove }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes, formatRelativeDate } = useFormat();
  const dateText = formatDate(date, 'weekdayLong');
  return (
    <Card isList style={styles.card}>
      <Column gap="none" style={styles.heading}>
        <Text variant="overline" color="accent">
          {formatRelativeDate(date)} · {formatMinutes(session.minutes)}
        </Text>
        <Text role="heading" variant="heading">
          {session.title}
        </Text>
      </Column>
      <PlannedDrillRows drills={session.drills} />
      <Row justify="space-around" shouldWrap style={styles.actions}>
        <Button
          variant="link"
          icon={Shuffle}
          label={t('plans.preview.swap')}
          aria-label={`${t('plans.preview.swap')}: ${dateText}`}
          isDisabled={isLocked}
          onPress={() => onSwap(session)}
        />
        <Button
          variant="link"
          icon={Trash}
          label={t('plans.preview.remove')}
          aria-label={`${t('plans.preview.remove')}: ${dateText}`}
          isDisabled={isLocked || !isRemovable}
          onPress={() => onRemove(session)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingBottom: spacing.xs },
  heading: { paddingVertical: spacing.sm },
  actions: {
    marginTop: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
});
