import { hasRecordedShots } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { useDialog } from '../../../components/DialogProvider.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens.js';
import { useGetResultDrill } from '../useGetResultDrill.js';

import { ElapsedTime } from './ElapsedTime.js';

export function ScoringHeader({ draft, onSelectResult, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const getResultDrill = useGetResultDrill();
  const { results } = draft.values;
  const position = t('sessions.scoring.position', {
    number: draft.scoringIndex + 1,
    total: results.length,
  });

  async function chooseResult() {
    const index = await dialog.chooseAction({
      title: t('sessions.scoring.chooseDrill'),
      actions: results.map((result, value) => ({
        value,
        label: `${value + 1}. ${getResultDrill(result).name}`,
        subtitle: t('sessions.score', { successes: result.successes, attempts: result.attempts }),
      })),
    });
    if (index !== null) {
      onSelectResult(index);
    }
  }

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <Touchable
        label={position}
        accessibilityHint={t('sessions.scoring.chooseDrill')}
        onPress={chooseResult}
        style={styles.position}
      >
        <Row gap="xs">
          <Text variant="strong">{position}</Text>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Row>
        <ElapsedTime draft={draft} />
      </Touchable>
      <Button
        variant="link"
        isCompact
        label={
          hasRecordedShots(draft) ? t('sessions.scoring.finish') : t('sessions.scoring.typeTotals')
        }
        onPress={onFinish}
        style={styles.finish}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  position: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  finish: { maxWidth: '40%' },
});
