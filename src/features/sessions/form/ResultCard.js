import {
  calculateSuccessRate,
  MAX_DRILL_ATTEMPTS,
  parseResultCounts,
  setResultCount,
  updateFormResult,
} from '@baulkline/domain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { useDialog } from '../../../components/DialogProvider.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Stepper } from '../../../components/Stepper.js';
import { Tag } from '../../../components/Tag.js';
import { Text } from '../../../components/Text.js';
import { TextColumn } from '../../../components/TextColumn.js';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { spacing } from '../../../theme/tokens.js';
import { useGetResultDrill } from '../useGetResultDrill.js';

/** Edits `values.results[index]`. With `onScore` it offers scoring shot by shot. */
export const ResultCard = memo(function ResultCard({
  result,
  index,
  successesError,
  attemptsError,
  updateValues,
  onScore,
}) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const dialog = useDialog();
  const isTextLarge = useIsTextLarge();
  const { name } = useGetResultDrill()(result);
  const counts = parseResultCounts(result);
  const rate = counts && calculateSuccessRate([counts]);
  const isUnplayed = counts?.attempts === 0;

  async function removeResult() {
    const shouldRemove =
      isUnplayed ||
      (await dialog.confirm({
        title: t('sessions.removeDrillTitle'),
        message: t('sessions.removeDrillMessage', { name }),
        confirmLabel: t('sessions.remove'),
        isDestructive: true,
      }));
    if (shouldRemove) {
      updateValues((values) => ({
        ...values,
        results: values.results.filter((other) => other !== result),
      }));
    }
  }

  function renderStepper(field, label, error) {
    const setCount = (text) =>
      updateValues((values) =>
        updateFormResult(values, index, (previous) => setResultCount(previous, field, text)),
      );
    return (
      <Stepper
        label={label}
        maximum={MAX_DRILL_ATTEMPTS}
        value={result[field]}
        error={error}
        onChangeText={setCount}
        style={isTextLarge ? styles.wideStepper : styles.stepper}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" shouldWrap>
        <TextColumn gap="none">
          <Text variant="strong">{name}</Text>
          {isUnplayed && (
            <Text variant="caption" color="textSecondary">
              {t('sessions.notPlayed')}
            </Text>
          )}
        </TextColumn>
        {rate !== null && <Tag color="success" label={formatPercent(rate)} />}
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label={t('sessions.removeDrill', { name })}
          onPress={removeResult}
          style={styles.remove}
        />
      </Row>
      <Row align="flex-start" justify="space-between" shouldWrap>
        {renderStepper('successes', t('sessions.successes'), successesError)}
        {renderStepper('attempts', t('sessions.attempts'), attemptsError)}
      </Row>
      {onScore && (
        <Button
          variant="link"
          isCompact
          icon={Crosshair}
          label={t('sessions.scoreAtTable')}
          aria-label={t('sessions.scoreDrill', { name })}
          onPress={() => onScore(index)}
          style={styles.score}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  stepper: { flex: 1, maxWidth: 144 },
  wideStepper: { width: '100%' },
  remove: { marginRight: -spacing.sm },
  score: { marginBottom: -spacing.md },
});
