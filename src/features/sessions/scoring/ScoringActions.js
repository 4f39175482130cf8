import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens.js';

export const ScoringActions = memo(function ScoringActions({
  canUndo,
  canAddDrill,
  isLastDrill,
  onUndo,
  onAddDrill,
  onNext,
}) {
  const { t } = useTranslation();
  const hasIcons = !useIsTextLarge();
  const nextLabel = isLastDrill ? t('sessions.scoring.review') : t('sessions.scoring.next');
  return (
    <Row style={styles.row}>
      <Touchable
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={onUndo}
        style={styles.action}
      >
        {hasIcons && <Icon icon={Undo2} color="textPrimary" />}
        <Text variant="strong">{t('common.undo')}</Text>
      </Touchable>
      {canAddDrill && (
        <IconButton icon={Plus} label={t('sessions.addDrill')} isFilled onPress={onAddDrill} />
      )}
      <Touchable label={nextLabel} onPress={onNext} style={[styles.action, styles.next]}>
        <Text variant="strong">{nextLabel}</Text>
        {hasIcons && <Icon icon={ChevronRight} color="textPrimary" />}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: -spacing.xs },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  next: { justifyContent: 'flex-end', gap: spacing.xs },
});
