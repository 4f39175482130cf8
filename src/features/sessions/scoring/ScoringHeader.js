import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens.js';

import { ElapsedTime } from './ElapsedTime.js';

export const ScoringHeader = memo(function ScoringHeader({
  drillNumber,
  drillCount,
  timerStartMs,
  hasShots,
  onOpenMenu,
  onFinish,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = t('sessions.scoring.position', { number: drillNumber, total: drillCount });
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <Touchable
        label={position}
        accessibilityHint={t('sessions.scoring.chooseDrill')}
        onPress={onOpenMenu}
        style={styles.position}
      >
        <Row gap="xs">
          <Text variant="strong">{position}</Text>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Row>
        <ElapsedTime startMs={timerStartMs} />
      </Touchable>
      <Button
        variant="link"
        isCompact
        label={hasShots ? t('sessions.scoring.finish') : t('sessions.scoring.typeTotals')}
        onPress={onFinish}
        style={styles.finish}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  position: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  finish: { maxWidth: '40%' },
});
